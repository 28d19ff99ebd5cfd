// Renders clips/ again after a change to the scene. Needs ffmpeg:
//   npx tsx dev/fakes/camera/render-clips.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { getClipPath } from './clip-path.cjs';
import { drawLensView, LENSES } from './scene';

/** One fragment of one second, and a cover image. */
const FFMPEG_ARGUMENTS = [
  '-v error -f image2pipe -framerate 24 -i -',
  '-filter_complex [0]loop=23:1,scale=out_range=tv,format=yuv420p[video];[0]scale=360:-1[cover]',
  '-map [video] -c:v:0 libx264 -bf 0 -map [cover] -c:v:1 mjpeg -q:v:1 4 -disposition:v:1 attached_pic',
  '-movflags +delay_moov+empty_moov+default_base_moof+skip_trailer -frag_duration 5000000 -f mp4 -',
].flatMap((line) => line.split(' '));

for (const { type } of Object.values(LENSES)) {
  const input = await sharp(Buffer.from(drawLensView(type, 960)))
    .jpeg()
    .toBuffer();
  const clip = execFileSync('ffmpeg', FFMPEG_ARGUMENTS, { input });
  // In a fragmented movie, ffmpeg also gives the cover image an empty track.
  for (const boxType of ['trak', 'trex']) {
    clip.write('free', clip.lastIndexOf(boxType, clip.indexOf('udta')));
  }
  writeFileSync(getClipPath(type), clip);
}
