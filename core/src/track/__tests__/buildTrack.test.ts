import { addNoise } from '@lodgepole/dev/tracks/gpsNoise';
import { type Leg, offsetCoordinate, simulateLegs } from '@lodgepole/dev/tracks/simulateTrack';
import { median, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getDistanceM } from '../../geo/distance';
import { buildTrack } from '../buildTrack';
import type { TrackPoint } from '../fix';

const KILOMETER_WALK: Leg = { durationS: 800, northM: 1000 };
const NOISE = { seed: 1, deviationM: 3, correlationTimeS: 120 };

function changePoints(
  points: TrackPoint[],
  startIndex: number,
  endIndex: number,
  getChange: (point: TrackPoint) => Partial<TrackPoint>,
) {
  return points.map((point, index) =>
    index >= startIndex && index < endIndex ? { ...point, ...getChange(point) } : point,
  );
}

function expectBetween(value: number, min: number, max: number) {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

describe('distance', () => {
  it.each(
    [0.5, 1.25].flatMap((speedMps) =>
      [0, 5, 20, 120].map((correlationTimeS) => ({ speedMps, correlationTimeS })),
    ),
  )(
    'measures 1 km at $speedMps m/s within 5%, with 3 m noise correlated over $correlationTimeS s',
    ({ speedMps, correlationTimeS }) => {
      const points = simulateLegs([{ durationS: 1000 / speedMps, northM: 1000 }]);

      expectBetween(
        buildTrack(addNoise(points, { ...NOISE, correlationTimeS })).distanceM,
        950,
        1050,
      );
    },
  );

  it.each(
    [0.5, 1.25].flatMap((speedMps) => [3, 5, 10].map((intervalS) => ({ speedMps, intervalS }))),
  )(
    'measures 1 km at $speedMps m/s within 10%, with 3 m noise and a fix every $intervalS s',
    ({ speedMps, intervalS }) => {
      const points = simulateLegs([{ durationS: 1000 / speedMps, northM: 1000 }]);
      const sparsePoints = addNoise(points, { ...NOISE, correlationTimeS: 5 }).filter(
        (_point, second) => second % intervalS === 0,
      );

      expectBetween(buildTrack(sparsePoints).distanceM, 900, 1100);
    },
  );

  it('adds a median of under 30 m in 30 minutes at rest', () => {
    const points = simulateLegs([{ durationS: 1800 }]);

    const distancesM = range(15).map(
      (seed) => buildTrack(addNoise(points, { ...NOISE, seed })).distanceM,
    );

    expect(median(distancesM)).toBeLessThan(30);
  });

  it('keeps 90% of the length of 40 m switchbacks', () => {
    const legs = range(30).map((index) => ({
      durationS: 40,
      eastM: 38.73 * (-1) ** index,
      northM: 10,
    }));

    expectBetween(buildTrack(addNoise(simulateLegs(legs), NOISE)).distanceM, 1080, 1200);
  });

  it('adds nothing for fixes with accuracyM over 30', () => {
    const points = simulateLegs([{ ...KILOMETER_WALK, riseM: 100 }]).map((point) => ({
      ...point,
      accuracyM: 31,
    }));

    expect(buildTrack(points)).toMatchObject({ distanceM: 0, gainM: 0, segments: [] });
  });

  describe.each([
    { name: '5 km away', outlier: offsetCoordinate(5000, 0) },
    { name: 'at (0, 0)', outlier: { lat: 0, lon: 0 } },
  ])('after a first fix $name', ({ outlier }) => {
    const points = changePoints(
      addNoise(simulateLegs([KILOMETER_WALK]), NOISE),
      0,
      1,
      () => outlier,
    );

    it('measures the 1 km that follows', () => {
      expectBetween(buildTrack(points).distanceM, 950, 1050);
    });

    it('does not draw the outlier', () => {
      const [[firstVertex]] = buildTrack(points).segments;

      expect(getDistanceM(firstVertex, offsetCoordinate(0, 0))).toBeLessThan(20);
    });
  });

  it.each([1, 20, Infinity])('adds nothing for a 300 m jump that lasts %d fixes', (fixCount) => {
    const points = changePoints(simulateLegs([KILOMETER_WALK]), 400, 400 + fixCount, (point) =>
      offsetCoordinate(300, 0, point),
    );

    expectBetween(buildTrack(points).distanceM, 990, 1005);
  });

  it.each([5, 15, 40])('leaves out a ride at %d m/s and starts a new segment', (speedMps) => {
    const ride = { durationS: 300, northM: 300 * speedMps, riseM: 300 };

    const track = buildTrack(simulateLegs([KILOMETER_WALK, ride, KILOMETER_WALK]));

    expectBetween(track.distanceM, 1960, 2040);
    expect(track.gainM).toBeLessThan(10);
    expect(track.segments).toHaveLength(2);
  });

  it('bridges five minutes without fixes with a straight line', () => {
    const points = simulateLegs([KILOMETER_WALK]);

    expect(buildTrack([...points.slice(0, 200), ...points.slice(500)]).distanceM).toBeCloseTo(
      1000,
      0,
    );
  });

  it('does not bridge three hours without fixes', () => {
    const points = simulateLegs([
      KILOMETER_WALK,
      { durationS: 3 * 3600, northM: 20_000 },
      KILOMETER_WALK,
    ]);

    expectBetween(
      buildTrack([...points.slice(0, 800), ...points.slice(-800)]).distanceM,
      1990,
      2000,
    );
  });
});

describe('gain', () => {
  it.each([600, 1000, 4000])('counts a steady 300 m climb over %d m', (northM) => {
    expectBetween(
      buildTrack(simulateLegs([{ durationS: northM, northM, riseM: 300 }])).gainM,
      290,
      310,
    );
  });

  it('counts a descent as loss', () => {
    const track = buildTrack(simulateLegs([{ ...KILOMETER_WALK, riseM: -200 }]));

    expect(track).toMatchObject({ gainM: 0, lossM: expect.closeTo(200, 0) });
  });

  it('ignores rises under 3 m', () => {
    const legs = range(10).map((index) => ({
      durationS: 200,
      northM: 250,
      riseM: 2.5 * (-1) ** index,
    }));

    expect(buildTrack(simulateLegs(legs)).gainM).toBe(0);
  });

  it.each(
    [1, 20].flatMap((fixIntervalS) =>
      [0, 200, 800].map((spikeIndex) => ({ fixIntervalS, spikeIndex })),
    ),
  )(
    'is 0 on a level track with one null and a +300 m altitude at $spikeIndex s, with a fix every $fixIntervalS s',
    ({ fixIntervalS, spikeIndex }) => {
      const withSpike = changePoints(
        simulateLegs([KILOMETER_WALK]),
        spikeIndex,
        spikeIndex + 1,
        () => ({ altM: 2300 }),
      );
      const points = changePoints(withSpike, 400, 401, () => ({ altM: null })).filter(
        (_point, index) => index % fixIntervalS === 0,
      );

      expect(buildTrack(points)).toMatchObject({ gainM: 0, lossM: 0 });
    },
  );

  it('leaves out 620 m ridden up during a pause, and has two segments', () => {
    const points = simulateLegs([
      { durationS: 1600, northM: 2000, riseM: 284 },
      { durationS: 900, northM: 2000, riseM: 620 },
      KILOMETER_WALK,
    ]);
    const resumedPoints = points.slice(2500).map((point) => ({ ...point, intervalIndex: 1 }));

    const track = buildTrack([...points.slice(0, 1601), ...resumedPoints]);

    expect(track.gainM).toBeCloseTo(284, 0);
    expect(track.segments).toHaveLength(2);
  });

  describe('when terrain 30 m above the GPS datum comes and goes', () => {
    const points = changePoints(simulateLegs([KILOMETER_WALK]), 200, 500, () => ({
      terrainAltM: 2030,
    }));

    it('adds no step to the totals', () => {
      expect(buildTrack(points)).toMatchObject({ gainM: 0, lossM: 0 });
    });

    it('puts the whole profile on the terrain datum', () => {
      expect(new Set(buildTrack(points).profile.map(({ elevationM }) => elevationM))).toEqual(
        new Set([2030]),
      );
    });
  });

  it('prefers terrain to a drifting GPS altitude', () => {
    const points = addNoise(simulateLegs([KILOMETER_WALK]), NOISE).map((point) => ({
      ...point,
      terrainAltM: 2000,
    }));

    expect(buildTrack(points).gainM).toBe(0);
  });
});
