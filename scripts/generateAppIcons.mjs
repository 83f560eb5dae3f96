// Renders the Android and iOS app icons from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const BACKGROUND_COLOR = '#171A20';
const TRANSPARENT_COLOR = '#00000000';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const logoSvg = await readFile('assets/logo.svg');

function renderIcon(sizePx, logoFraction, background) {
  const marginPx = Math.round((sizePx * (1 - logoFraction)) / 2);
  return sharp(logoSvg, { density: 1024 })
    .resize(sizePx - 2 * marginPx)
    .extend({ top: marginPx, bottom: marginPx, left: marginPx, right: marginPx, background });
}

// The App Store refuses an icon with an alpha channel.
await renderIcon(1024, 0.72, BACKGROUND_COLOR)
  .flatten({ background: BACKGROUND_COLOR })
  .toFile('ios/Daric/Images.xcassets/AppIcon.appiconset/AppIcon.png');

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const outputDirectory = `android/app/src/main/res/mipmap-${density}`;
  await renderIcon(48 * scale, 0.92, TRANSPARENT_COLOR).toFile(
    `${outputDirectory}/ic_launcher.png`,
  );
  await renderIcon(108 * scale, 0.5, TRANSPARENT_COLOR).toFile(
    `${outputDirectory}/ic_launcher_foreground.png`,
  );
}
