import { toPosition } from '../geo/coordinates';
import { measureLine } from '../geo/measuredLine';
import { buildProfile, splitSegments } from '../track/buildTrack';
import type { TrackVertex } from '../track/trackFilter';
import type { Course } from './course';

/** The recorded track in reverse, with straight lines across its gaps. Needs two vertices. */
export function buildWayBack(vertices: TrackVertex[]): Course {
  const { positions, distancesM, lengthM } = measureLine(vertices.map(toPosition));
  const remeasuredVertices = vertices.map((vertex, index) => ({
    ...vertex,
    distanceM: lengthM - (distancesM[index] ?? 0),
  }));
  const profile = buildProfile(splitSegments(remeasuredVertices)).reverse();
  return {
    name: 'The way back',
    trailId: null,
    positions: positions.reverse(),
    elevationProfile: profile.length === vertices.length ? profile : [],
    routeType: 'point_to_point',
  };
}
