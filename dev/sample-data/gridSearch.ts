import FlatQueue from 'flatqueue';

import { CELL_COUNT, CELL_SIZE_M, getValue, type Grid, GRID_SIZE } from './grid';

export const NO_PARENT = -1;

export interface Step {
  columnOffset: number;
  rowOffset: number;
  lengthM: number;
}

/** One step per direction, to cells at most `radiusCells` away. More directions hide the grid. */
export function listSteps(radiusCells: 1 | 2 | 3): Step[] {
  const steps: Step[] = [];
  for (let rowOffset = -radiusCells; rowOffset <= radiusCells; rowOffset++) {
    for (let columnOffset = -radiusCells; columnOffset <= radiusCells; columnOffset++) {
      const isMultiple = [2, 3].some(
        (factor) => columnOffset % factor === 0 && rowOffset % factor === 0,
      );
      const lengthM = Math.sqrt(columnOffset ** 2 + rowOffset ** 2) * CELL_SIZE_M;
      if (!isMultiple) steps.push({ columnOffset, rowOffset, lengthM });
    }
  }
  return steps;
}

interface SearchOptions {
  sources: { cell: number; cost: number }[];
  steps: Step[];
  /** `parent` is the cell before `from`, or NO_PARENT. */
  getStepCost: (from: number, to: number, step: Step, parent: number) => number;
  /** The search stops at this cell. Without it, the search covers the grid. */
  target?: number;
}

export interface SearchTree {
  costs: Grid;
  parents: Int32Array;
  /** In order of cost, so each cell comes after its parent. */
  visitedCells: number[];
}

/** Dijkstra's algorithm. Graph libraries need an object per edge, and the grid has millions. */
export function searchGrid({ sources, steps, getStepCost, target }: SearchOptions): SearchTree {
  const costs = new Float32Array(CELL_COUNT).fill(Infinity);
  const parents = new Int32Array(CELL_COUNT).fill(NO_PARENT);
  const isVisited = new Uint8Array(CELL_COUNT);
  const visitedCells: number[] = [];
  const queue = new FlatQueue<number>();
  for (const { cell, cost } of sources) {
    costs[cell] = cost;
    queue.push(cell, cost);
  }

  for (let from = queue.pop(); from !== undefined && from !== target; from = queue.pop()) {
    if (isVisited[from]) continue;
    isVisited[from] = 1;
    visitedCells.push(from);
    const parent = parents[from] ?? NO_PARENT;
    const fromColumn = from % GRID_SIZE;
    for (const step of steps) {
      const column = fromColumn + step.columnOffset;
      const to = from + step.rowOffset * GRID_SIZE + step.columnOffset;
      if (column < 0 || column >= GRID_SIZE || to < 0 || to >= CELL_COUNT || isVisited[to])
        continue;
      const cost = getValue(costs, from) + getStepCost(from, to, step, parent);
      if (cost >= getValue(costs, to)) continue;
      costs[to] = cost;
      parents[to] = from;
      queue.push(to, cost);
    }
  }
  return { costs, parents, visitedCells };
}

/** The cells from `start` to the source that reached it. */
export function traceToSource(parents: Int32Array, start: number): number[] {
  const cells: number[] = [];
  for (let cell = start; cell !== NO_PARENT; cell = parents[cell] ?? NO_PARENT) cells.push(cell);
  return cells;
}
