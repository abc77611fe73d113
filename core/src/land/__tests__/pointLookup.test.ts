import { describe, expect, it } from 'vitest';

import { getBboxAround, intersectBboxes } from '../../geo/bbox';
import { findCurrentLand, getNeighborhoodBbox } from '../currentLand';
import { lookUpLand } from '../pointLookup';
import { buildCells, createCellReader, FOREST, RANCH, toPoint } from './testCells';

describe('lookUpLand', () => {
  it('measures to the real boundary, across cell borders', async () => {
    const readCells = createCellReader([
      [0, 3500, FOREST],
      [3500, 4000, RANCH],
    ]);

    const land = await lookUpLand(readCells, toPoint(990));

    expect(land).toMatchObject({ parcel: FOREST, boundaryDistanceM: 2510 });
  });

  it('finds the parcel of a point exactly on a cell border', async () => {
    const land = await lookUpLand(createCellReader([[0, 2000, FOREST]]), toPoint(1000));

    expect(land.parcel).toEqual(FOREST);
  });

  it('sees no boundary between two records of one unit', async () => {
    const readCells = createCellReader([
      [0, 500, FOREST],
      [500, 900, { ...FOREST, id: 'forest-east' }],
      [900, 1000, null],
    ]);

    const land = await lookUpLand(readCells, toPoint(400));

    expect(land.boundaryDistanceM).toBe(500);
  });

  it('reports no distance beyond MAX_BOUNDARY_DISTANCE_M', async () => {
    const readCells = createCellReader([
      [0, 8200, FOREST],
      [8200, 9000, RANCH],
    ]);

    const land = await lookUpLand(readCells, toPoint(100));

    expect(land.boundaryDistanceM).toBeNull();
  });

  it.each([
    [600, 'no_record'],
    [900, 'no_data'],
    [5000, 'no_data'],
  ])('gives the point at %i m the status %s', async (eastM, status) => {
    const readCells = createCellReader([
      [0, 500, FOREST],
      [500, 800, null],
    ]);

    const land = await lookUpLand(readCells, toPoint(eastM));

    expect(land).toMatchObject({ status, parcel: null });
  });

  it('assigns a rounding gap to the nearest piece', async () => {
    const readCells = createCellReader([
      [0, 500, FOREST],
      [500.6, 1000, RANCH],
    ]);

    const land = await lookUpLand(readCells, toPoint(500.45));

    expect(land.parcel).toEqual(RANCH);
  });
});

describe('findCurrentLand', () => {
  it.each([
    [15, false],
    [25, true],
  ])('20 m from a boundary with accuracyM %i, isNearBoundary is %s', (accuracyM, expected) => {
    const cells = buildCells([
      [0, 500, FOREST],
      [500, 1000, RANCH],
    ]);

    const land = findCurrentLand(cells, { ...toPoint(480), accuracyM });

    expect(land.isNearBoundary).toBe(expected);
  });
});

describe('getNeighborhoodBbox', () => {
  it('stays the same within a grid square', () => {
    expect(getNeighborhoodBbox({ lat: 38.921, lon: -120.061 })).toEqual(
      getNeighborhoodBbox({ lat: 38.939, lon: -120.079 }),
    );
  });

  it('reaches 500 m beyond a point at the edge of its square in northern Alaska', () => {
    const point = { lat: 71.0001, lon: -156.0001 };
    const requiredBbox = getBboxAround(point, 500);

    expect(intersectBboxes(getNeighborhoodBbox(point), requiredBbox)).toEqual(requiredBbox);
  });
});
