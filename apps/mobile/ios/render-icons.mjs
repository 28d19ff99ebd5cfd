// Renders app-icon.svg into the asset catalog. Run it after editing the drawing.
import path from 'node:path';
import sharp from 'sharp';

const LAUNCH_LOGO_POINTS = 112;
const CORNER_RADIUS_RATIO = 0.225;

const sourcePath = path.join(import.meta.dirname, 'app-icon.svg');
const catalogDirectory = path.join(import.meta.dirname, 'Portside/Images.xcassets');

// The App Store rejects an icon that has an alpha channel.
await sharp(sourcePath)
  .removeAlpha()
  .toFile(path.join(catalogDirectory, 'AppIcon.appiconset/app-icon.png'));

for (const scale of [2, 3]) {
  const size = LAUNCH_LOGO_POINTS * scale;
  const cornerMask = `<svg width="${size}" height="${size}">
    <rect width="${size}" height="${size}" rx="${size * CORNER_RADIUS_RATIO}"/>
  </svg>`;
  await sharp(sourcePath)
    .resize(size)
    .composite([{ input: Buffer.from(cornerMask), blend: 'dest-in' }])
    .toFile(path.join(catalogDirectory, `LaunchLogo.imageset/launch-logo@${scale}x.png`));
}
