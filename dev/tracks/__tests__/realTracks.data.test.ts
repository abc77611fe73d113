import path from 'node:path';

import { getRemaining } from '@lodgepole/core/following/remaining';
import { toLatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import { buildTrack } from '@lodgepole/core/track/buildTrack';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import { getElevationModel } from '@lodgepole/server/elevation/elevationModel';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { getRealDataDirectory } from '../../catalog/dataSource';
import { openRealCatalog } from '../../catalog/realCatalog';
import type { DevServer } from '../../server/openDevServer';
import { addNoise } from '../gpsNoise';
import { readGpxTrackPoints } from '../gpxTrackPoints';
import { simulateWalk } from '../simulateTrack';

async function buildFixtureTrack(name: string) {
  return buildTrack(
    await readGpxTrackPoints(path.join(getRealDataDirectory(), 'fixtures/tracks', `${name}.gpx`)),
  );
}

function getErrorPercent(value: number, expected: number) {
  return (100 * Math.abs(value - expected)) / expected;
}

describe('the Norway climb', () => {
  it("has a gain within 5% of the device's 732 m", async () => {
    const { gainM } = await buildFixtureTrack('norway_climb_fenix2_device_totals');

    expect(getErrorPercent(gainM, 732)).toBeLessThan(5);
  });

  it('is at least 1,850 m long, and shorter than its unfiltered 2,241 m', async () => {
    const { distanceM } = await buildFixtureTrack('norway_climb_fenix2_device_totals');

    expect(distanceM).toBeGreaterThanOrEqual(1850);
    expect(distanceM).toBeLessThan(2241);
  });
});

it.for(['nh_mount_chocorua', 'ny_mount_beacon'])(
  '%s has a GPS-only gain within 12% of its copy with USGS elevations',
  async (name, { annotate }) => {
    const { gainM } = await buildFixtureTrack(`${name}_trail_sense`);
    const reference = await buildFixtureTrack(`${name}_usgs_elevations`);

    await annotate(`gainM ${gainM.toFixed(0)} against ${reference.gainM.toFixed(0)}`);
    expect(getErrorPercent(gainM, reference.gainM)).toBeLessThan(12);
  },
);

describe('a noisy walk up Mount Tallac with terrain', () => {
  let devServer: DevServer;

  beforeAll(async () => {
    devServer = await openRealCatalog();
  });
  afterAll(() => devServer.close());

  async function fetchTrail() {
    const [{ id }] = (await devServer.server.inject('/search?q=mount%20tallac')).json().trails;
    return (await devServer.server.inject(`/trails/${id}`)).json();
  }

  it.for([0, 20, 120])(
    "gains within 5% of the trail's one-way gain, with noise correlated over %d s",
    async (correlationTimeS, { annotate }) => {
      const trail = await fetchTrail();
      const course = { ...trail, positions: getHikePositions(trail) };
      const oneWayGainM =
        getRemaining(course, { alongM: 0, furthestAlongM: 0, direction: 1 }).climbM ?? NaN;
      const points = addNoise(simulateWalk(trail.geometry.coordinates.map(toLatLon), 0.9), {
        seed: 1,
        deviationM: 3,
        correlationTimeS,
      });
      const elevationsM = await getElevationModel(devServer.catalog).sampleElevations(
        points.map(toPosition),
      );

      const { gainM } = buildTrack(
        points.map((point, index) => ({ ...point, terrainAltM: elevationsM[index] })),
      );

      await annotate(`gainM ${gainM.toFixed(0)} against ${oneWayGainM.toFixed(0)}`);
      expect(getErrorPercent(gainM, oneWayGainM)).toBeLessThan(5);
    },
  );
});
