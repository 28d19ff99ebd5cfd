// Renders clips/ again after a change to the scenes. Needs ffmpeg:
//   npx tsx dev/fakes/demo/render-clips.ts
import { execFileSync } from 'node:child_process';
import { CLIP_SCENE_INDEXES, getClipPath, renderScene } from './media-files';

const SLOW_ZOOM =
  "zoompan=z='1+on/900':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)/2':d=144:s=800x600:fps=24";
const FFMPEG_ARGUMENTS = [
  '-v error -y -f image2pipe -i -',
  `-filter_complex [0]scale=3200:-1,${SLOW_ZOOM},scale=out_range=tv,format=yuv420p[video];[0]scale=640:-1[cover]`,
  '-map [video] -c:v:0 libx264 -b:v:0 150k -maxrate:v:0 160k -bufsize:v:0 300k',
  '-map [cover] -c:v:1 mjpeg -q:v:1 4 -disposition:v:1 attached_pic -movflags +faststart',
].flatMap((line) => line.split(' '));

for (const sceneIndex of CLIP_SCENE_INDEXES) {
  const input = await renderScene(sceneIndex);
  execFileSync('ffmpeg', [...FFMPEG_ARGUMENTS, getClipPath(sceneIndex)], { input });
}
