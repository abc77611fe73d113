import { blur2 } from 'd3-array';
import { contours } from 'd3-contour';
import { clamp } from 'es-toolkit';

import { densifyLine } from './lines';
import { AREA_SIZE_KM, type PointKm } from './sampleArea';

/** Cells per side. The resolution is about that of a 1 arc-second elevation model. */
export const GRID_SIZE = 640;
export const CELL_COUNT = GRID_SIZE * GRID_SIZE;
export const CELL_SIZE_KM = AREA_SIZE_KM / GRID_SIZE;
export const CELL_SIZE_M = CELL_SIZE_KM * 1000;

/** One value per cell, row by row from the northwest. A "cell" is an index into it. */
export type Grid = Float32Array;

export function getValue(grid: Grid, cell: number): number {
  return grid[cell] ?? 0;
}

export function getCellCenter(cell: number): PointKm {
  return [
    ((cell % GRID_SIZE) + 0.5) * CELL_SIZE_KM,
    (Math.floor(cell / GRID_SIZE) + 0.5) * CELL_SIZE_KM,
  ];
}

/** A point outside the area gives the nearest edge cell. */
export function getCellAt([eastKm, southKm]: PointKm): number {
  const column = clamp(Math.floor(eastKm / CELL_SIZE_KM), 0, GRID_SIZE - 1);
  const row = clamp(Math.floor(southKm / CELL_SIZE_KM), 0, GRID_SIZE - 1);
  return row * GRID_SIZE + column;
}

export function listCellsAlong(points: PointKm[]): number[] {
  return densifyLine(points, CELL_SIZE_KM / 2).map(getCellAt);
}

/** The cells of the square that extends `radiusKm` from `center`. */
export function listCellsAround([eastKm, southKm]: PointKm, radiusKm: number): number[] {
  const cells: number[] = [];
  for (let south = southKm - radiusKm; south <= southKm + radiusKm; south += CELL_SIZE_KM) {
    for (let east = eastKm - radiusKm; east <= eastKm + radiusKm; east += CELL_SIZE_KM) {
      cells.push(getCellAt([east, south]));
    }
  }
  return cells;
}

export function createGrid(computeValue: (cell: number, center: PointKm) => number): Grid {
  return new Float32Array(CELL_COUNT).map((_, cell) => computeValue(cell, getCellCenter(cell)));
}

/** 1 in `cells` and 0 elsewhere. */
export function createMask(cells: number[]): Grid {
  const mask = new Float32Array(CELL_COUNT);
  for (const cell of cells) mask[cell] = 1;
  return mask;
}

export function blurGrid(grid: Grid, radiusCells: number): Grid {
  const data = grid.slice();
  blur2({ data, width: GRID_SIZE }, radiusCells);
  return data;
}

/** The polygons, each a list of rings, in which `grid` is at least `threshold`. */
export function tracePolygons(grid: Grid, threshold: number): PointKm[][][] {
  const { coordinates } = contours()
    .size([GRID_SIZE, GRID_SIZE])
    .contour([...grid], threshold);
  return coordinates.map((rings) =>
    rings.map((ring) =>
      ring.map(([x = 0, y = 0]): PointKm => [x * CELL_SIZE_KM, y * CELL_SIZE_KM]),
    ),
  );
}
