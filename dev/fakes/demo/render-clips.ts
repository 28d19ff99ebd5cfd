// Renders clips/ again after a change to the scenes. Needs ffmpeg:
//   npx tsx dev/fakes/demo/render-clips.ts
import { execFileSync } from 'node:child_process';
import { CLIP_SCENE_INDEXES, getClipPath, renderScene } from './media-files';

const SLOW_ZOOM_FILTER =
  "scale=3200:-1,zoompan=z='1+on/900':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)/2':d=144:s=800x600:fps=24,scale=out_range=tv,format=yuv420p";
const ENCODER_ARGUMENTS = '-c:v libx264 -b:v 150k -maxrate 160k -bufsize 300k -movflags +faststart';

for (const sceneIndex of CLIP_SCENE_INDEXES) {
  execFileSync(
    'ffmpeg',
    [
      ...`-v error -y -f image2pipe -i - -vf ${SLOW_ZOOM_FILTER} ${ENCODER_ARGUMENTS}`.split(' '),
      getClipPath(sceneIndex),
    ],
    { input: await renderScene(sceneIndex) },
  );
}
