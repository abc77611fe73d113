import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Trail, TrailListResponse } from '@lodgepole/core/api/trails';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { METERS_PER_FOOT, METERS_PER_MILE } from '@lodgepole/core/units/length';
import { getRealDataDirectory } from '@lodgepole/dev/catalog/dataSource';
import { openRealCatalog } from '@lodgepole/dev/catalog/realCatalog';
import type { DevServer } from '@lodgepole/dev/server/openDevServer';
import { medianBy, zipObject } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const TALLAC_TRAILHEAD = { lat: 38.9216, lon: -120.0682 };
const HALF_DOME = { lat: 37.7444, lon: -119.5341 };
const VELMA_LAKES = { lat: 38.9353, lon: -120.1506 };
const LAKE_BLANCHE = { lat: 40.6046, lon: -111.6935 };

let realServer: DevServer;

beforeAll(async () => {
  realServer = await openRealCatalog();
});

afterAll(() => realServer.close());

async function listNamesakes(name: string, { lat, lon }: LatLon) {
  const response = await realServer.server.inject(`/trails/nearby?lat=${lat}&lon=${lon}`);
  return response.json<TrailListResponse>().trails.filter((trail) => trail.name === name);
}

async function findTrail(name: string, near: LatLon): Promise<Trail> {
  const [trail] = await listNamesakes(name, near);
  if (!trail) throw new Error(`No trail near ${near.lat},${near.lon} has name ${name}`);
  return trail;
}

async function countTrailsWhere(condition: string) {
  const { rows } = await sql<{ trailCount: number }>`
    SELECT count(*)::integer AS trail_count
    FROM ${realServer.catalog.getTable('trails')}
    WHERE ${sql.raw(condition)}
  `.execute(realServer.dependencies.database);
  return rows[0]?.trailCount;
}

describe('the national catalog', () => {
  it('has 60,000 to 72,000 trails', async () => {
    const trailCount = await countTrailsWhere('true');

    expect(trailCount).toBeGreaterThanOrEqual(60_000);
    expect(trailCount).toBeLessThanOrEqual(72_000);
  });

  it.each([
    ['is easy without elevation data', `gain_m IS NULL AND difficulty = 'easy'`],
    [
      'has a placeholder or a number for a name',
      `name ~* '^(none|unnamed|\\d+\\w?\\d*)( trail)?$'`,
    ],
    ['has an approach but no trailhead', `via_names <> '[]' AND NOT has_trailhead`],
    ['is a loop that does not close', `route_type = 'loop' AND NOT ST_IsClosed(geom)`],
  ])('has no trail that %s', async (_description, condition) => {
    expect(await countTrailsWhere(condition)).toBe(0);
  });

  it('has no gain for a trail outside the elevation data', async () => {
    expect(await findTrail('Lake Blanche Trail', LAKE_BLANCHE)).toMatchObject({
      gainM: null,
      difficulty: 'moderate',
      trailhead: null,
      state: 'UT',
    });
  });

  it('lists a trail that is in two sources once', async () => {
    expect(await listNamesakes('Velma Lakes Trail', VELMA_LAKES)).toMatchObject([
      { trailNumber: '17E34', areaName: 'Desolation Wilderness', state: 'CA' },
    ]);
  });
});

describe('backcountry trails', () => {
  it.each([
    { name: 'Mount Tallac Trail', near: TALLAC_TRAILHEAD, minLengthM: 14_000, maxLengthM: 17_000 },
    { name: 'Half Dome Trail', near: HALF_DOME, minLengthM: 21_000, maxLengthM: 26_000 },
  ])(
    'makes $name a round trip of $minLengthM to $maxLengthM m',
    async ({ name, near, minLengthM, maxLengthM }) => {
      const { routeType, lengthM } = await findTrail(name, near);

      expect(routeType).toBe('out_and_back');
      expect(lengthM).toBeGreaterThanOrEqual(minLengthM);
      expect(lengthM).toBeLessThanOrEqual(maxLengthM);
    },
  );

  it('starts Mount Tallac within 100 m of its trailhead', async () => {
    const { trailhead } = await findTrail('Mount Tallac Trail', TALLAC_TRAILHEAD);

    expect(trailhead && getDistanceM(trailhead, TALLAC_TRAILHEAD)).toBeLessThan(100);
  });

  it('names the approach to Mount Tallac', async () => {
    const { viaNames } = await findTrail('Mount Tallac Trail', TALLAC_TRAILHEAD);

    expect(viaNames).toEqual(['Floating Island / Mount Tallac Trail']);
  });
});

describe('figures that NPS publishes', () => {
  /** The hikes of the file that follow one trail. docs/trails.md lists their errors. */
  const TRAIL_NAMES = {
    'moro-rock': 'Moro Rock Trail',
    'mesa-arch': 'Mesa Arch Trail',
    'skyline-trail': 'Skyline Trail',
    'alum-cave-leconte': 'Alum Cave Trail',
    'general-sherman-tree': 'Sherman Tree Trail',
    'santa-elena-canyon': 'Santa Elena Canyon Trail',
    'lower-yosemite-fall-trail': 'Lower Yosemite Fall Trail',
    'cooks-meadow-loop': "Cook's Meadow Loop",
    'valley-loop-trail': 'Valley Loop Trail',
  };
  type HikeId = keyof typeof TRAIL_NAMES;
  const HIKE_IDS = Object.keys(TRAIL_NAMES) as HikeId[];

  async function measureRelativeErrors(hikeId: HikeId) {
    const filePath = path.join(getRealDataDirectory(), 'fixtures/nps_hike_figures.csv');
    const rows = (await readFile(filePath, 'utf8')).split('\n').map((line) => line.split(','));
    const hike = zipObject(rows[0] ?? [], rows.find(([id]) => id === hikeId) ?? []);
    const start = { lat: Number(hike.start_lat), lon: Number(hike.start_lon) };
    const trail = await findTrail(TRAIL_NAMES[hikeId], start);
    const roundTripMiles = Number(hike.length_mi) * (hike.length_type === 'one-way' ? 2 : 1);
    return {
      lengthError: Math.abs(trail.lengthM / METERS_PER_MILE / roundTripMiles - 1),
      gainError: Math.abs((trail.gainM ?? 0) / METERS_PER_FOOT / Number(hike.gain_ft) - 1),
    };
  }

  it.each(HIKE_IDS)('has the length of %s within 30%', async (hikeId) => {
    expect((await measureRelativeErrors(hikeId)).lengthError).toBeLessThan(0.3);
  });

  it('has a median length error under 10%', async () => {
    const errors = await Promise.all(HIKE_IDS.map(measureRelativeErrors));

    expect(medianBy(errors, ({ lengthError }) => lengthError)).toBeLessThan(0.1);
  });

  // NPS usually gives the net change, which equals the gain only for one steady climb.
  it.each<HikeId>(['skyline-trail', 'general-sherman-tree'])(
    'has the gain of %s within 15%',
    async (hikeId) => {
      expect((await measureRelativeErrors(hikeId)).gainError).toBeLessThan(0.15);
    },
  );
});
