import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { StopMarker } from '@lodgepole/core/map/overlays/stopOverlay';
import { isSameStop } from '@lodgepole/core/routes/stopEdits';

import { getProblemStopIndex, PROBLEM_LABELS } from './problemText';
import type { RoutingResult } from './useRouting';

/** Puts each stop on its trail. `result` may be for an earlier list of stops. */
export function listStopMarkers(stops: LatLon[], result: RoutingResult | null): StopMarker[] {
  const requestedStops = result?.request.stops ?? [];
  const snappedStops = (result?.route ?? result?.failure)?.stops ?? [];
  const problems = result?.failure?.problems ?? [];

  return stops.map((stop, stopIndex) => {
    const resultIndex = isSameStop(stop, requestedStops[stopIndex])
      ? stopIndex
      : requestedStops.findIndex((requestedStop) => isSameStop(stop, requestedStop));
    const { lat, lon } = snappedStops[resultIndex] ?? stop;
    const problem = problems.find((candidate) => getProblemStopIndex(candidate) === resultIndex);
    const problemLabel = (problem && PROBLEM_LABELS[problem.kind]) ?? null;
    return { lat, lon, stopIndex, problemLabel };
  });
}
