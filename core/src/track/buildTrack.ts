import { groupBy, sortBy } from 'es-toolkit';

import type { ProfilePoint } from '../api/trails';
import type { TrackPoint } from './fix';
import {
  addTrackPoint,
  createTrackFilter,
  finishTrack,
  getTrackTotals,
  type TrackFilter,
  type TrackTotals,
  type TrackVertex,
} from './trackFilter';

export interface Track extends TrackTotals {
  /** Each has at least two vertices. */
  segments: TrackVertex[][];
  profile: ProfilePoint[];
}

export function splitSegments(vertices: TrackVertex[]): TrackVertex[][] {
  return Object.values(groupBy(vertices, ({ segmentId }) => segmentId));
}

/** Hangs the heights of each segment from its last elevation, so a change of source has no step. */
export function buildProfile(segments: TrackVertex[][]): ProfilePoint[] {
  return segments.flatMap((segment) => {
    const lastVertex = segment.at(-1);
    if (!lastVertex || lastVertex.elevationM === null) return [];
    const baseElevationM = lastVertex.elevationM - lastVertex.heightM;
    return segment.map(({ distanceM, heightM }) => ({
      distanceM,
      elevationM: baseElevationM + heightM,
    }));
  });
}

/** Mutates `filter`. `vertices` are all that `addTrackPoint` has returned for it. */
export function completeTrack(filter: TrackFilter, vertices: TrackVertex[]): Track {
  const segments = splitSegments([...vertices, ...finishTrack(filter)]);
  return { ...getTrackTotals(filter), segments, profile: buildProfile(segments) };
}

/** Filters a whole recording. `points` may be in any order, and may repeat. */
export function buildTrack(points: TrackPoint[]): Track {
  const filter = createTrackFilter();
  const vertices = sortBy(points, ['timeMs']).flatMap((point) => addTrackPoint(filter, point));
  return completeTrack(filter, vertices);
}
