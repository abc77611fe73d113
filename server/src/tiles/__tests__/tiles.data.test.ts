import type { Position } from '@lodgepole/core/geo/coordinates';
import { openRealCatalog } from '@lodgepole/dev/catalog/realCatalog';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';

import { getElevationModel } from '../../elevation/elevationModel';

const realCatalog = await openRealCatalog();
const { catalog } = realCatalog;

afterAll(() => realCatalog.close());

it.each<[string, Position, number, number]>([
  ['the surface of Lake Tahoe', [-120.03, 39], 1898, 1],
  ['Mount Tallac', [-120.099, 38.906], 2967, 20],
  ['Half Dome', [-119.5332, 37.746], 2694, 20],
  ['Mount Washington', [-71.3033, 44.2705], 1917, 30],
  ['the flat around a spike in the Yellowstone data', [-110.7497, 44.3458], 2400, 50],
])('samples %s', async (_name, position, expectedM, toleranceM) => {
  const [elevationM] = await getElevationModel(catalog).sampleElevations([position]);

  expect(Math.abs((elevationM ?? NaN) - expectedM)).toBeLessThan(toleranceM);
});

it('has no elevation in Kansas', async () => {
  expect(await getElevationModel(catalog).sampleElevations([[-98, 38]])).toEqual([null]);
});

it.each([
  ['Yosemite Valley', true, -119.59, 37.74],
  ['South Lake Tahoe', true, -119.99, 38.92],
  ['Carson City, Nevada', false, -119.77, 39.16],
])('basemap_coverage at %s is %s', async (_name, expected, lon, lat) => {
  const { rows } = await sql`
    SELECT bool_or(ST_Intersects(geom, ST_SetSRID(ST_Point(${lon}, ${lat}), 4326))) AS is_covered
    FROM ${catalog.getTable('basemap_coverage')}
  `.execute(realCatalog.dependencies.database);

  expect(rows).toEqual([{ isCovered: expected }]);
});
