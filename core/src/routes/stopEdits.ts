import { MAX_STOP_COUNT } from '../api/routing';
import type { LatLon } from '../geo/coordinates';

export type StopEdit =
  | { kind: 'add'; stop: LatLon }
  | { kind: 'move'; stopIndex: number; stop: LatLon }
  | { kind: 'insert'; stopIndex: number; stop: LatLon }
  | { kind: 'remove'; stopIndex: number }
  | { kind: 'reverse' | 'outAndBack' | 'closeLoop' | 'clear' };

/** With fewer stops, the way back would be the way out. */
const MIN_LOOP_STOP_COUNT = 3;

export function isSameStop(first: LatLon | undefined, second: LatLon | undefined): boolean {
  return first?.lat === second?.lat && first?.lon === second?.lon;
}

function transformStops(stops: LatLon[], edit: StopEdit): LatLon[] {
  const isOpen = !isSameStop(stops[0], stops.at(-1));
  switch (edit.kind) {
    case 'add':
      return [...stops, edit.stop];
    case 'insert':
      return [...stops.slice(0, edit.stopIndex), edit.stop, ...stops.slice(edit.stopIndex)];
    case 'move':
      // Stops at one position move together, so that a loop stays closed.
      return stops.map((stop) => (isSameStop(stop, stops[edit.stopIndex]) ? edit.stop : stop));
    case 'remove':
      return stops.filter((_stop, index) => index !== edit.stopIndex);
    case 'reverse':
      return [...stops].reverse();
    case 'outAndBack':
      return isOpen ? [...stops, ...stops.slice(0, -1).reverse()] : stops;
    case 'closeLoop':
      return stops.length >= MIN_LOOP_STOP_COUNT ? [...stops, ...stops.slice(0, 1)] : stops;
    case 'clear':
      return [];
  }
}

/** Returns null if `edit` would change nothing or exceed `MAX_STOP_COUNT`. */
export function applyStopEdit(stops: LatLon[], edit: StopEdit): LatLon[] | null {
  const editedStops = transformStops(stops, edit).filter(
    (stop, index, allStops) => !isSameStop(stop, allStops[index - 1]),
  );
  const isUnchanged =
    editedStops.length === stops.length &&
    editedStops.every((stop, index) => isSameStop(stop, stops[index]));
  return isUnchanged || editedStops.length > MAX_STOP_COUNT ? null : editedStops;
}
