import path from 'node:path';

import { getPineViewBox, PINE_PATH } from '@lodgepole/core/design/brandMark';
import { COLORS } from '@lodgepole/core/design/colors';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const { accent, onAccent } = COLORS.light;

// prettier-ignore
const IMAGES = [
  // The App Store rejects an icon with an alpha channel.
  { filePath: 'mobile/assets/brand/icon.png', sizePx: 1024, heightFraction: 0.72, isOpaque: true },
  // Android masks an adaptive icon to the central 61%. It tints the same image for themed icons.
  { filePath: 'mobile/assets/brand/adaptive-icon.png', sizePx: 1024, heightFraction: 0.48, isOpaque: false },
  { filePath: 'mobile/assets/brand/notification-icon.png', sizePx: 96, heightFraction: 0.92, isOpaque: false },
  // Android 12 and later mask the splash image to a circle.
  { filePath: 'mobile/assets/brand/splash.png', sizePx: 1024, heightFraction: 0.72, isOpaque: false },
  { filePath: 'dev/preview/favicon.png', sizePx: 96, heightFraction: 0.84, isOpaque: true },
];

for (const { filePath, sizePx, heightFraction, isOpaque } of IMAGES) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${getPineViewBox(heightFraction)}">
      <path d="${PINE_PATH}" fill="${onAccent}"/>
    </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: accent })
    .png()
    .toFile(path.join(ROOT_DIRECTORY, filePath));
}
