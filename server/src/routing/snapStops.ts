import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { sortBy, sumBy } from 'es-toolkit';

import { listSnaps, type RoutingContext, type Snap } from './queries';

/** A trail this much farther than the nearest one can still be the one that the hiker meant. */
const MAX_EXTRA_DISTANCE_M = 100;

/** A component shorter than this is usually a mapping leftover. */
const MAX_FRAGMENT_LENGTH_M = 1000;
const FRAGMENT_PENALTY_M = 50;

function getSnapCostM({ snapDistanceM, componentLengthM }: Snap): number {
  return snapDistanceM + (componentLengthM < MAX_FRAGMENT_LENGTH_M ? FRAGMENT_PENALTY_M : 0);
}

function listCandidates(snaps: Snap[], stopIndex: number): Snap[] {
  const stopSnaps = snaps.filter((snap) => snap.stopIndex === stopIndex);
  const minDistanceM = Math.min(...stopSnaps.map((snap) => snap.snapDistanceM));
  return stopSnaps.filter((snap) => snap.snapDistanceM <= minDistanceM + MAX_EXTRA_DISTANCE_M);
}

/**
 * Returns a point on a trail for each stop, or null where no trail is near. All stops rank the
 * components alike, by stop count and then by cost, so those that can share a component do.
 */
export async function snapStops(
  context: RoutingContext,
  stops: LatLon[],
): Promise<(Snap | null)[]> {
  const snaps = await listSnaps(context, stops);
  const candidatesByStop = stops.map((_stop, stopIndex) => listCandidates(snaps, stopIndex));
  const allCandidates = candidatesByStop.flat();
  const listInComponent = ({ componentId }: Snap): Snap[] =>
    allCandidates.filter((candidate) => candidate.componentId === componentId);

  return candidatesByStop.map((candidates) => {
    const [bestCandidate] = sortBy(candidates, [
      (snap) => -listInComponent(snap).length,
      (snap) => sumBy(listInComponent(snap), getSnapCostM),
      'componentId',
    ]);
    return bestCandidate ?? null;
  });
}
