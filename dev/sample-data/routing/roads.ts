import { minBy } from 'es-toolkit';

import { ACCESS_ROADS, HIGHWAY_COURSE, HIGHWAY_NAME } from '../layout/roads';
import { getDistanceKm, smoothLine } from '../lines';
import type { PointKm } from '../sampleArea';
import type { Router } from './router';
import { buildStreets } from './town';

const ROAD_GRADE = 0.08;

export interface Road {
  name: string;
  /** An OpenMapTiles transportation class. */
  roadClass: 'primary' | 'tertiary' | 'minor';
  points: PointKm[];
}

export function buildRoads(router: Router): Road[] {
  const highway: Road = {
    name: HIGHWAY_NAME,
    roadClass: 'primary',
    points: smoothLine(HIGHWAY_COURSE, 4),
  };
  const mainRoads = [highway, ...buildStreets()];
  const vertices = mainRoads.flatMap(({ points }) => points);
  const accessRoads = ACCESS_ROADS.map(({ name, from, to }): Road => {
    const start = minBy(vertices, (vertex) => getDistanceKm(vertex, from)) ?? from;
    return { name, roadClass: 'tertiary', points: router.findRoute([start, to], ROAD_GRADE) };
  });
  return [...mainRoads, ...accessRoads];
}
