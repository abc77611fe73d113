import type { Trail } from '../api/trails';
import type { Position } from '../geo/coordinates';

/** The line that `lengthM` and `elevationProfile` span: it includes an out-and-back return. */
export function getHikePositions({
  geometry: { coordinates },
  routeType,
}: Pick<Trail, 'geometry' | 'routeType'>): Position[] {
  if (routeType !== 'out_and_back') return coordinates;
  return [...coordinates, ...coordinates.slice(0, -1).reverse()];
}
