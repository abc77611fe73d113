import {
  blurGrid,
  CELL_SIZE_M,
  createGrid,
  getValue,
  type Grid,
  GRID_SIZE,
  tracePolygons,
} from '../grid';
import { createNoise } from '../noise';
import type { PointKm } from '../sampleArea';
import type { Terrain } from './terrain';

export const TREE_LINE_M = 2720;
/** Below this elevation the valley is too dry for forest. */
const LOWER_TREE_LINE_M = 1950;
const ROCK_LINE_M = 2950;
const TREE_LINE_VARIATION_M = 150;
const LOWER_TREE_LINE_VARIATION_M = 70;
const MAX_MEADOW_GRADIENT = 0.16;

const getTreeLineOffset = createNoise('tree line', 1.1, 4);
const getMoisture = createNoise('moisture', 1.5, 4);

export interface LandCover {
  forests: PointKm[][][];
  meadows: PointKm[][][];
  bareRock: PointKm[][][];
  lakes: PointKm[][][];
}

function getGradient(elevationsM: Grid, cell: number): number {
  const eastRiseM = getValue(elevationsM, cell + 1) - getValue(elevationsM, cell);
  const southRiseM = getValue(elevationsM, cell + GRID_SIZE) - getValue(elevationsM, cell);
  return Math.sqrt(eastRiseM ** 2 + southRiseM ** 2) / CELL_SIZE_M;
}

/** Each score is positive inside its cover and changes smoothly, so its zero contour is smooth too. */
export function traceLandCover({ elevationsM, lakeMask }: Terrain): LandCover {
  const smoothElevationsM = blurGrid(elevationsM, 1);
  const meadowScores = createGrid((cell, center) =>
    Math.min(
      1 - getGradient(smoothElevationsM, cell) / MAX_MEADOW_GRADIENT,
      getMoisture(center) - 0.08,
    ),
  );
  const forestScores = createGrid((cell, center) => {
    const elevationM = getValue(smoothElevationsM, cell);
    const offset = getTreeLineOffset(center);
    return Math.min(
      (TREE_LINE_M - elevationM) / TREE_LINE_VARIATION_M + offset,
      (elevationM - LOWER_TREE_LINE_M) / LOWER_TREE_LINE_VARIATION_M + offset,
      -getValue(meadowScores, cell),
    );
  });
  const rockScores = createGrid(
    (cell, center) =>
      (getValue(smoothElevationsM, cell) - ROCK_LINE_M) / TREE_LINE_VARIATION_M -
      getTreeLineOffset(center),
  );
  return {
    bareRock: tracePolygons(rockScores, 0),
    forests: tracePolygons(forestScores, 0),
    meadows: tracePolygons(meadowScores, 0),
    lakes: tracePolygons(blurGrid(lakeMask, 1), 0.45),
  };
}
