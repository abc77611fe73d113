import { readFileSync } from 'node:fs';

import { MAP_FONTS } from '@lodgepole/core/map/assets';
import { range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { ASSET_DIRECTORY_URL } from '../archive';
import { drawIcons } from '../icons';

function readArchive(name: string) {
  return unzipSync(readFileSync(new URL(`${name}.zip`, ASSET_DIRECTORY_URL)));
}

const overviewJson = strFromU8(readArchive('overview')['overview.geojson']);

it.each(Object.values(MAP_FONTS))('has all 256 glyph ranges of %s', (fontName) => {
  const expectedPaths = range(0, 65_536, 256).map(
    (start) => `glyphs/${fontName}/${start}-${start + 255}.pbf`,
  );

  expect(Object.keys(readArchive('glyphs'))).toEqual(expect.arrayContaining(expectedPaths));
});

it.each(['sprite.json', 'sprite@2x.json'])('lists each icon in both schemes in %s', (fileName) => {
  const expectedIds = Object.keys(drawIcons('light')).flatMap((name) => [
    `${name}-light`,
    `${name}-dark`,
  ]);

  const index = JSON.parse(strFromU8(readArchive('sprites')[fileName]));

  expect(Object.keys(index).sort()).toEqual(expectedIds.sort());
});

it.each(['sprite', 'sprite@2x'])('keeps each icon within %s.png', async (name) => {
  const files = readArchive('sprites');
  const sheet = await sharp(files[`${name}.png`]).metadata();

  const overflowingIcons = Object.values(JSON.parse(strFromU8(files[`${name}.json`]))).filter(
    ({ x, y, width, height }) => x + width > sheet.width || y + height > sheet.height,
  );

  expect(overflowingIcons).toEqual([]);
});

it('names the 50 states in the overview', () => {
  const { features } = JSON.parse(overviewJson);

  expect(
    features.filter(({ properties }) => properties.kind === 'state' && properties.name),
  ).toHaveLength(50);
});

it('has no empty geometry in the overview', () => {
  expect(overviewJson.includes('[]')).toBe(false);
});
