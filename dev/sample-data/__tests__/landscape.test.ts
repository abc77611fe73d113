import { getBbox, isInBbox } from '@lodgepole/core/geo/bbox';
import { toLatLon } from '@lodgepole/core/geo/coordinates';
import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getCellAt, getValue, listCellsAlong, listCellsAround } from '../grid';
import { generateLandscape } from '../landscape';
import { HOMESTEAD } from '../layout/land';
import { TRAILHEADS } from '../layout/places';
import { LAKES, VALLEYS } from '../layout/water';
import { getDistanceKm, listSegments } from '../lines';
import { type PointKm, toSamplePosition } from '../sampleArea';
import { TREE_LINE_M } from '../terrain/landCover';
import { listLakeCells } from '../terrain/waterBodies';

const { terrain, landCover, streams, peaks, roads, trails } = generateLandscape();

const getCellElevationM = (cell: number) => getValue(terrain.elevationsM, cell);
const getElevationM = (point: PointKm) => getCellElevationM(getCellAt(point));

describe('terrain', () => {
  it('gives Mount Kestrel the same elevation on every run', () => {
    expect(peaks.find(({ name }) => name === 'Mount Kestrel').elevationM).toBeCloseTo(3116, -1);
  });

  it.each(peaks)('has no higher ground within 100 m of $name', ({ point, elevationM }) => {
    expect(Math.max(...listCellsAround(point, 0.1).map(getCellElevationM))).toBe(elevationM);
  });

  it('ends the forest near the tree line', () => {
    const highEdgePoints = landCover.forests
      .flat(2)
      .filter((point) => getElevationM(point) > TREE_LINE_M + 200);

    expect(highEdgePoints).toEqual([]);
  });
});

describe('water', () => {
  it('has a named stream in each valley', () => {
    expect(streams.flatMap(({ name }) => name ?? [])).toEqual(
      VALLEYS.map(({ streamName }) => streamName),
    );
  });

  it('runs every stream downhill', () => {
    const uphillStreams = streams.filter(
      ({ points }) => getElevationM(points.at(-1)) >= getElevationM(points[0]),
    );

    expect(uphillStreams).toEqual([]);
  });

  it.each(LAKES)('puts $name at the bottom of its basin', (lake) => {
    const lowestElevationM = Math.min(...listLakeCells(lake).map(getCellElevationM));

    expect(getElevationM(lake.center) - lowestElevationM).toBeLessThan(2);
  });
});

describe('routes', () => {
  it('keeps roads and trails out of lakes', () => {
    const floodedRoutes = [...roads, ...trails].filter(({ points }) =>
      listCellsAlong(points).some((cell) => terrain.lakeMask[cell]),
    );

    expect(floodedRoutes.map(({ name }) => name)).toEqual([]);
  });

  it('crosses the private homestead on Granite Creek alone, so the bypass avoids it', () => {
    const bbox = getBbox(HOMESTEAD.map(toSamplePosition));

    const crossingTrails = trails.filter(({ points }) =>
      points.some((point) => isInBbox(toLatLon(toSamplePosition(point)), bbox)),
    );

    expect(crossingTrails.map(({ name }) => name)).toEqual(['Granite Creek']);
  });

  it.each(trails)('starts $name at a trailhead or on another trail', (trail) => {
    const otherTrailPoints = trails
      .filter((other) => other !== trail)
      .flatMap(({ points }) => points);

    expect([...Object.values(TRAILHEADS), ...otherTrailPoints]).toContainEqual(trail.points[0]);
  });

  it.each(trails)('keeps the mean grade of $name below 25%', ({ points }) => {
    const lengthM = sumBy(listSegments(points), ([from, to]) => getDistanceKm(from, to) * 1000);
    // Adjacent vertices share cells, whose steps would add false climbs.
    const elevationsM = points.filter((_, index) => index % 8 === 0).map(getElevationM);
    const elevationChangeM = sumBy(listSegments(elevationsM), ([from, to]) => Math.abs(to - from));

    expect(elevationChangeM / lengthM).toBeLessThan(0.25);
  });
});
