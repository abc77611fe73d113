import { blurGrid, CELL_COUNT, createGrid, createMask, getValue, type Grid } from '../grid';
import { listSteps, NO_PARENT, searchGrid, type SearchTree } from '../gridSearch';
import { LAKES, VALLEYS } from '../layout/water';
import { createNoise } from '../noise';
import { computeHillslopeGradients } from './hillslopes';
import { listChannelCells, listLakeCells } from './waterBodies';

/** The drainage area at which a gully starts to cut into its slope. */
const GULLY_AREA_CELLS = 45;
/** The gradient of the largest gullies, as a fraction of their slope's. */
const MIN_GULLY_FRACTION = 0.22;
/** A main stream stays this much flatter than its banks, so water never leaves its bed. */
const MAX_CHANNEL_FRACTION = 0.5;

/** Small hard and soft patches make gullies wander instead of following the grid. */
const getRoughness = createNoise('roughness', 0.45, 3);

export interface Terrain {
  elevationsM: Grid;
  lakeMask: Grid;
  /** The cell that each cell drains into. */
  downstreamCells: Int32Array;
  /** The number of cells that drain through each cell. */
  drainageAreas: Grid;
}

function computeDrainageAreas({ parents, visitedCells }: SearchTree): Grid {
  const areas = new Float32Array(CELL_COUNT).fill(1);
  for (const cell of visitedCells.toReversed()) {
    const parent = parents[cell] ?? NO_PARENT;
    if (parent !== NO_PARENT) areas[parent] = getValue(areas, parent) + getValue(areas, cell);
  }
  return areas;
}

/** Half a blur: removes single-cell steps and keeps ridges sharp. */
function softenGrid(grid: Grid): Grid {
  return blurGrid(grid, 1).map((blurred, cell) => (blurred + getValue(grid, cell)) / 2);
}

/** The stream power law: a bed's gradient falls with the square root of its drainage area. */
function erodeGradients(gradients: Grid, drainage: SearchTree): Grid {
  const areas = softenGrid(computeDrainageAreas(drainage));
  return gradients.map((gradient, cell) => {
    const fraction = 1 / Math.sqrt(1 + getValue(areas, cell) / GULLY_AREA_CELLS);
    return gradient * Math.max(MIN_GULLY_FRACTION, fraction);
  });
}

/**
 * A cell's elevation is its smallest total climb from an outlet, given each cell's gradient. So
 * every cell drains, lakes (gradient 0) are level, and ridges form where two slopes meet. Each
 * erosion pass flattens the cells that carry more water, which grows branching valleys.
 */
export function generateTerrain(): Terrain {
  const channels = VALLEYS.map((valley) => ({ ...valley, cells: listChannelCells(valley) }));
  const lakeCells = LAKES.flatMap(listLakeCells);
  const outlets = channels.flatMap(({ cells, outletElevationM }) =>
    outletElevationM === undefined
      ? []
      : cells.slice(-1).map((cell) => ({ cell, cost: outletElevationM })),
  );
  const hillslopes = computeHillslopeGradients([
    ...lakeCells,
    ...channels.flatMap(({ cells }) => cells),
  ]);
  const roughHillslopes = createGrid(
    (cell, center) => getValue(hillslopes, cell) * (1 + 0.8 * getRoughness(center)),
  );

  function integrateGradients(landGradients: Grid): SearchTree {
    const gradients = landGradients.slice();
    for (const { cells, gradient } of channels) {
      for (const cell of cells) {
        gradients[cell] = Math.min(gradient, getValue(hillslopes, cell) * MAX_CHANNEL_FRACTION);
      }
    }
    for (const cell of lakeCells) gradients[cell] = 0;
    return searchGrid({
      sources: outlets,
      steps: listSteps(2),
      getStepCost: (from, to, step) =>
        (step.lengthM * (getValue(gradients, from) + getValue(gradients, to))) / 2,
    });
  }

  const initialDrainage = integrateGradients(roughHillslopes);
  const gulliedDrainage = integrateGradients(erodeGradients(roughHillslopes, initialDrainage));
  const drainage = integrateGradients(erodeGradients(hillslopes, gulliedDrainage));
  return {
    elevationsM: softenGrid(drainage.costs),
    lakeMask: createMask(lakeCells),
    downstreamCells: drainage.parents,
    drainageAreas: computeDrainageAreas(drainage),
  };
}
