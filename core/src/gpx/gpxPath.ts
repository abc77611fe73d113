import type { LatLon } from '../geo/coordinates';

export interface GpxPoint extends LatLon {
  elevationM: number | null;
  timeMs: number | null;
}

/** A `trk` or `rte` element. A `rte` has exactly one segment. */
export interface GpxPath {
  kind: 'trk' | 'rte';
  /** Empty where the file names neither the path nor itself. */
  name: string;
  segments: GpxPoint[][];
}
