import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import { getBbox } from '../geo/bbox';
import { type LatLon, toPosition } from '../geo/coordinates';
import { type MeasuredLine, measureLine } from '../geo/measuredLine';
import { memoizeWeakly } from '../memoizeWeakly';
import type { Course } from './course';

/** Enough to hold every pass of a course near the hiker, at a cost that its length does not raise. */
const MAX_EDGE_COUNT = 64;

/** The point of one edge of a course that is nearest to a position. */
export interface CourseMatch {
  alongM: number;
  offsetM: number;
}

export const getCourseLine = memoizeWeakly(({ positions }: Course): MeasuredLine =>
  measureLine(positions),
);

const getEdgeIndex = memoizeWeakly(({ positions }: Course): Flatbush => {
  const edgeIndex = new Flatbush(positions.length - 1);
  for (let index = 0; index < positions.length - 1; index++) {
    edgeIndex.add(...getBbox(positions.slice(index, index + 2)));
  }
  edgeIndex.finish();
  return edgeIndex;
});

export function findCourseMatches(course: Course, point: LatLon): CourseMatch[] {
  const { distancesM } = getCourseLine(course);
  const ruler = new CheapRuler(point.lat, 'meters');
  const position = toPosition(point);
  return getEdgeIndex(course)
    .neighbors(point.lon, point.lat, MAX_EDGE_COUNT)
    .map((index) => {
      const nearest = ruler.pointOnLine(course.positions.slice(index, index + 2), position);
      const [startM = 0, endM = 0] = distancesM.slice(index, index + 2);
      return {
        alongM: startM + nearest.t * (endM - startM),
        offsetM: ruler.distance(position, nearest.point),
      };
    });
}
