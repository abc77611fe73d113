import { clamp } from 'es-toolkit';

import { blurGrid, createGrid, getValue, type Grid } from '../grid';
import { listSteps, searchGrid } from '../gridSearch';
import { createNoise } from '../noise';
import type { PointKm } from '../sampleArea';

const PLAIN_GRADIENT = 0.045;
const MOUNTAIN_GRADIENT = 0.9;
const FOOTHILL_GRADIENT = 0.45;
/** The river's plain lies between the mountains, to its west, and the foothills. */
const PLAIN_WEST_EDGE_KM = 15;
const PLAIN_EAST_EDGE_KM = 17.4;
/** Slopes flatten within this distance of the main streams, as in a glacial valley. */
const VALLEY_HALF_WIDTH_M = 520;

const getEdgeOffsetKm = createNoise('range front', 5, 2);
const getRockHardness = createNoise('rock hardness', 2.2, 5);

/** Rises smoothly from 0 at `fraction` 0 to 1 at `fraction` 1. */
function applySmoothstep(fraction: number): number {
  const clamped = clamp(fraction, 0, 1);
  return clamped * clamped * (3 - 2 * clamped);
}

function getRegionalGradient(point: PointKm): number {
  const eastKm = point[0] + 0.7 * getEdgeOffsetKm(point);
  return (
    MOUNTAIN_GRADIENT * applySmoothstep((PLAIN_WEST_EDGE_KM - eastKm) / 4.5) +
    FOOTHILL_GRADIENT * applySmoothstep((eastKm - PLAIN_EAST_EDGE_KM) / 1.6)
  );
}

/** The gradient (rise over run) of each cell before gullies erode it. */
export function computeHillslopeGradients(waterCells: number[]): Grid {
  const { costs } = searchGrid({
    sources: waterCells.map((cell) => ({ cell, cost: 0 })),
    steps: listSteps(1),
    getStepCost: (_from, _to, step) => step.lengthM,
  });
  const waterDistancesM = blurGrid(costs, 2);
  return createGrid((cell, center) => {
    const valleyFactor =
      0.15 + 0.85 * applySmoothstep(getValue(waterDistancesM, cell) / VALLEY_HALF_WIDTH_M);
    const gradient = PLAIN_GRADIENT + getRegionalGradient(center) * valleyFactor;
    return gradient * (1 + 0.55 * getRockHardness(center));
  });
}
