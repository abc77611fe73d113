import type { Position } from '@lodgepole/core/geo/coordinates';
import { measureLine, sliceLine } from '@lodgepole/core/geo/measuredLine';
import { round } from 'es-toolkit';

import type { Leg } from './findLeg';
import { type EdgeLine, readEdgeLines, type RoutingContext } from './queries';
import type { Step } from './step';

/** The precision of the catalog's lines, about 0.1 m. */
const COORDINATE_DIGIT_COUNT = 6;

export interface TracedStep extends Step, Pick<EdgeLine, 'trailName'> {
  /** In walking order. */
  positions: Position[];
}

function traceStep(step: Step, linesByEdgeId: Map<number, EdgeLine>): TracedStep {
  const edgeLine = linesByEdgeId.get(step.edgeId);
  if (!edgeLine) throw new Error(`edge ${step.edgeId} is missing from trail_edges`);
  const line = measureLine(edgeLine.geometry.coordinates);
  const startM = step.startFraction * line.lengthM;
  const endM = step.endFraction * line.lengthM;
  const positions =
    startM <= endM ? sliceLine(line, startM, endM) : sliceLine(line, endM, startM).reverse();
  return { ...step, positions, trailName: edgeLine.trailName };
}

/** The steps of each leg, with their lines. */
export async function traceLegs(context: RoutingContext, legs: Leg[]): Promise<TracedStep[][]> {
  const edgeIds = legs.flatMap(({ steps }) => steps.map((step) => step.edgeId));
  const linesByEdgeId = await readEdgeLines(context, edgeIds);
  return legs.map(({ steps }) => steps.map((step) => traceStep(step, linesByEdgeId)));
}

/** One line through `steps`, in which no position repeats the one before it. */
export function joinPositions(steps: TracedStep[]): Position[] {
  const positions = steps
    .flatMap((step) => step.positions)
    .map(([lon, lat]): Position => [
      round(lon, COORDINATE_DIGIT_COUNT),
      round(lat, COORDINATE_DIGIT_COUNT),
    ]);
  return positions.filter(([lon, lat], index) => {
    const previous = positions[index - 1];
    return lon !== previous?.[0] || lat !== previous[1];
  });
}
