import {
  blurGrid,
  CELL_SIZE_KM,
  CELL_SIZE_M,
  createGrid,
  getCellAt,
  getCellCenter,
  getValue,
  GRID_SIZE,
  listCellsAlong,
  listCellsAround,
} from '../grid';
import { listSteps, NO_PARENT, searchGrid, type Step, traceToSource } from '../gridSearch';
import { listSegments, smoothLine } from '../lines';
import { createNoise } from '../noise';
import type { PointKm } from '../sampleArea';
import type { Terrain } from '../terrain/terrain';

const STEPS = listSteps(3);
/** The cost of a full reversal. A higher cost gives fewer, longer switchbacks. */
const TURN_COST_M = 130;
const LAKE_COST_FACTOR = 1000;
/** Keeps a route off earlier ones, so that routes meet only at their waypoints. */
const OCCUPIED_COST_FACTOR = 6;

/** Stands for the rocks and thickets that bend a route on even ground. */
const getObstacleDensity = createNoise('obstacles', 0.35, 2);

export interface Router {
  /** The cheapest line through `waypoints`, where a grade above `targetGrade` is expensive. */
  findRoute(waypoints: PointKm[], targetGrade: number): PointKm[];
}

function getTurnCostM(parent: number, from: number, step: Step): number {
  if (parent === NO_PARENT) return 0;
  const columnOffset = (from % GRID_SIZE) - (parent % GRID_SIZE);
  const rowOffset = (from - parent - columnOffset) / GRID_SIZE;
  const dotProduct = columnOffset * step.columnOffset + rowOffset * step.rowOffset;
  const lengthProduct =
    (Math.sqrt(columnOffset ** 2 + rowOffset ** 2) * step.lengthM) / CELL_SIZE_M;
  return (TURN_COST_M * (1 - dotProduct / lengthProduct)) / 2;
}

export function createRouter({ elevationsM, lakeMask }: Terrain): Router {
  const shoreMask = blurGrid(lakeMask, 1);
  const costFactors = createGrid((cell, center) =>
    getValue(shoreMask, cell) > 0.1 ? LAKE_COST_FACTOR : 1 + 0.6 * getObstacleDensity(center),
  );

  function findLeg(start: PointKm, end: PointKm, targetGrade: number): PointKm[] {
    const { parents } = searchGrid({
      sources: [{ cell: getCellAt(end), cost: 0 }],
      target: getCellAt(start),
      steps: STEPS,
      getStepCost: (from, to, step, parent) => {
        const grade = (getValue(elevationsM, to) - getValue(elevationsM, from)) / step.lengthM;
        const steepness = (grade / targetGrade) ** 2;
        const costFactor = getValue(costFactors, to) * (1 + steepness * steepness);
        return step.lengthM * costFactor + getTurnCostM(parent, from, step);
      },
    });
    const innerCells = traceToSource(parents, getCellAt(start)).slice(1, -1);
    return smoothLine([start, ...innerCells.map(getCellCenter), end], 2);
  }

  function markOccupied(points: PointKm[]): void {
    const cells = listCellsAlong(points).flatMap((cell) =>
      listCellsAround(getCellCenter(cell), CELL_SIZE_KM),
    );
    for (const cell of cells) {
      costFactors[cell] = Math.max(getValue(costFactors, cell), OCCUPIED_COST_FACTOR);
    }
  }

  return {
    findRoute(waypoints, targetGrade) {
      const points = waypoints.slice(0, 1);
      for (const [start, end] of listSegments(waypoints)) {
        const leg = findLeg(start, end, targetGrade);
        markOccupied(leg);
        points.push(...leg.slice(1));
      }
      return points;
    },
  };
}
