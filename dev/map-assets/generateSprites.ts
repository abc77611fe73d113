import { getSpriteId, type SpriteName } from '@lodgepole/core/map/assets';
import sharp from 'sharp';

import { writeArchive } from './archive';
import { drawIcons } from './icons';

/** The sheet is a grid of square cells, each large enough for any icon. */
const CELL_SIZE = Math.max(
  ...Object.values(drawIcons('light')).flatMap(({ width, height }) => [width, height]),
);
const COLUMN_COUNT = 8;
const SVG_DENSITY_DPI = 72;

const sprites = (['light', 'dark'] as const)
  .flatMap((scheme) =>
    Object.entries(drawIcons(scheme)).map(([name, icon]) => ({
      ...icon,
      id: getSpriteId(name as SpriteName, scheme),
    })),
  )
  .map((sprite, index) => ({
    ...sprite,
    x: (index % COLUMN_COUNT) * CELL_SIZE,
    y: Math.floor(index / COLUMN_COUNT) * CELL_SIZE,
  }));

function renderSheet(pixelRatio: number): Promise<Buffer> {
  const width = COLUMN_COUNT * CELL_SIZE;
  const height = Math.ceil(sprites.length / COLUMN_COUNT) * CELL_SIZE;
  const groups = sprites.map(({ x, y, body }) => `<g transform="translate(${x} ${y})">${body}</g>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${groups.join('')}</svg>`;
  return sharp(Buffer.from(svg), { density: SVG_DENSITY_DPI * pixelRatio })
    .png()
    .toBuffer();
}

function buildIndex(pixelRatio: number): Buffer {
  const entries = sprites.map(({ id, x, y, width, height }) => [
    id,
    {
      x: x * pixelRatio,
      y: y * pixelRatio,
      width: width * pixelRatio,
      height: height * pixelRatio,
      pixelRatio,
    },
  ]);
  return Buffer.from(JSON.stringify(Object.fromEntries(entries)));
}

await writeArchive('sprites', {
  'sprite.png': await renderSheet(1),
  'sprite.json': buildIndex(1),
  'sprite@2x.png': await renderSheet(2),
  'sprite@2x.json': buildIndex(2),
});
