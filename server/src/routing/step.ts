import { sumBy } from 'es-toolkit';

import type { Edge, Snap } from './queries';

/** A shorter crossing is within the error of the line and of the boundary. */
const MIN_PROHIBITED_LENGTH_M = 5;

type EdgePoint = Pick<Snap, 'fraction' | 'prohibitedOffsetM'>;

/** A traversal of an edge, or of a part of it. `endFraction` is the smaller one when it runs backward. */
export interface Step {
  edgeId: number;
  startFraction: number;
  endFraction: number;
  lengthM: number;
  prohibitedM: number;
}

export const EDGE_START: EdgePoint = { fraction: 0, prohibitedOffsetM: 0 };

export function getEdgeEnd(edge: Edge): EdgePoint {
  return { fraction: 1, prohibitedOffsetM: edge.prohibitedM };
}

export function createStep(edge: Edge, start: EdgePoint, end: EdgePoint): Step {
  const prohibitedM = Math.abs(end.prohibitedOffsetM - start.prohibitedOffsetM);
  return {
    edgeId: edge.edgeId,
    startFraction: start.fraction,
    endFraction: end.fraction,
    lengthM: edge.lengthM * Math.abs(end.fraction - start.fraction),
    prohibitedM: prohibitedM < MIN_PROHIBITED_LENGTH_M ? 0 : prohibitedM,
  };
}

export function reverseStep(step: Step): Step {
  return { ...step, startFraction: step.endFraction, endFraction: step.startFraction };
}

export function sumLengthsM(steps: Step[]): number {
  return sumBy(steps, (step) => step.lengthM);
}
