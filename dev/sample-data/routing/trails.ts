import { PEAKS } from '../layout/places';
import { TRAIL_PLANS } from '../layout/trails';
import type { PointKm } from '../sampleArea';
import { findSummit } from '../terrain/summits';
import type { Terrain } from '../terrain/terrain';
import type { Router } from './router';

/** Gives sustained climbs of about 15%, as on a steep maintained trail. */
const TRAIL_GRADE = 0.19;

export interface SampleTrail {
  name: string;
  points: PointKm[];
}

export function buildTrails(terrain: Terrain, router: Router): SampleTrail[] {
  return TRAIL_PLANS.map(({ name, waypoints, summit }) => {
    const stops = summit ? [...waypoints, findSummit(terrain, PEAKS[summit])] : waypoints;
    return { name, points: router.findRoute(stops, TRAIL_GRADE) };
  });
}
