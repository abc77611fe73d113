import type { PointKm } from '../sampleArea';
import { PASSES, type PEAKS, TRAILHEADS } from './places';

const JUNCTIONS = {
  northShore: [12.6, 9.65],
  westShore: [11.45, 10.3],
  inlet: [10.85, 11.3],
  mirror: [10.9, 8.25],
  pika: [9.8, 11.95],
  sapphire: [5.8, 11.75],
  homesteadEast: [11.6, 5],
  homesteadWest: [9.2, 5.6],
  emerald: [6.1, 6.1],
  lost: [5.3, 6.12],
  lily: [12.5, 16.2],
  sentinel: [9.9, 16.55],
  hidden: [7.2, 16.7],
} satisfies Record<string, PointKm>;

interface TrailPlan {
  name: string;
  waypoints: PointKm[];
  /** The trail continues from its last waypoint to this summit. */
  summit?: keyof typeof PEAKS;
}

// prettier-ignore
export const TRAIL_PLANS: TrailPlan[] = [
  { name: 'Osprey Lake Loop', waypoints: [TRAILHEADS['Osprey Lake'], JUNCTIONS.northShore, JUNCTIONS.westShore, JUNCTIONS.inlet, [12.2, 11.45], TRAILHEADS['South Shore'], [14.2, 10], TRAILHEADS['Osprey Lake']] },
  { name: 'Mirror Lake', waypoints: [TRAILHEADS['Osprey Lake'], [12.3, 8.7], JUNCTIONS.mirror, [10.2, 8.72]] },
  { name: 'Mt. Kestrel', waypoints: [JUNCTIONS.mirror, [9.2, 8.25]], summit: 'Mount Kestrel' },
  { name: 'Aspen Meadow Loop', waypoints: [TRAILHEADS['Osprey Lake'], [13.35, 8.8], [13.75, 8.55], [14.05, 8.9], TRAILHEADS['Osprey Lake']] },
  { name: 'Cascade Falls', waypoints: [JUNCTIONS.northShore, [12, 9.05]] },
  { name: 'Inspiration Point', waypoints: [JUNCTIONS.westShore], summit: 'Inspiration Point' },
  { name: 'Sapphire Lake', waypoints: [JUNCTIONS.inlet, JUNCTIONS.pika, [7.5, 12.15], JUNCTIONS.sapphire, [4.9, 11.9]] },
  { name: 'Pika Lake', waypoints: [JUNCTIONS.pika, [8.8, 14.18]] },
  { name: 'Lookout Mountain', waypoints: [TRAILHEADS['South Shore'], [12.6, 12.3]], summit: 'Lookout Mountain' },
  { name: 'Granite Creek', waypoints: [TRAILHEADS['Granite Creek'], JUNCTIONS.homesteadEast, [10.4, 5.1], JUNCTIONS.homesteadWest, [7.2, 5.5], JUNCTIONS.emerald] },
  { name: 'Homestead Bypass', waypoints: [JUNCTIONS.homesteadEast, [10.9, 5.3], [10.4, 5.4], [9.9, 5.5], JUNCTIONS.homesteadWest] },
  { name: 'Emerald Lake', waypoints: [JUNCTIONS.emerald, JUNCTIONS.lost, [4.87, 6.55]] },
  { name: 'Windy Pass', waypoints: [JUNCTIONS.emerald, PASSES['Windy Pass'], JUNCTIONS.sapphire] },
  { name: 'Lake Solitude', waypoints: [PASSES['Windy Pass'], [3.1, 8.62]] },
  { name: 'Lost Lake', waypoints: [JUNCTIONS.lost, [5, 4.2], [4, 3.45]] },
  { name: 'Marten Lake', waypoints: [TRAILHEADS['Granite Creek'], [11, 3.3], [8.75, 2.1]] },
  { name: 'Beaver Meadow', waypoints: [TRAILHEADS['Granite Creek'], [13.2, 3.9]] },
  { name: 'Quartz Ridge', waypoints: [TRAILHEADS['Quartz Ridge']], summit: 'Quartz Peak' },
  { name: 'Foothills', waypoints: [TRAILHEADS['Granite Creek'], [13.2, 5.8], TRAILHEADS['Quartz Ridge']] },
  { name: 'Lily Lake Loop', waypoints: [TRAILHEADS['Elk Creek'], [13.1, 16.05], JUNCTIONS.lily, [13.1, 16.75], [13.8, 16.45], TRAILHEADS['Elk Creek']] },
  { name: 'Elk Creek', waypoints: [JUNCTIONS.lily, JUNCTIONS.sentinel, JUNCTIONS.hidden] },
  { name: 'Hidden Lake', waypoints: [JUNCTIONS.hidden, [6.2, 16.53]] },
  { name: 'Sentinel Peak', waypoints: [JUNCTIONS.sentinel], summit: 'Sentinel Peak' },
  { name: 'Bighorn Pass', waypoints: [JUNCTIONS.hidden, PASSES['Bighorn Pass'], JUNCTIONS.sapphire] },
  { name: 'Goat Lake', waypoints: [PASSES['Bighorn Pass'], [4.4, 14.1], [3.12, 14.75]] },
  { name: 'Captain Josephine Abernathy Memorial Wildflower Meadows', waypoints: [TRAILHEADS['South Shore'], [13.8, 13.5], TRAILHEADS['Elk Creek']] },
  { name: 'Riverside Loop', waypoints: [TRAILHEADS['Riverside Park'], [16.7, 9.25], [16.98, 9.35], [16.92, 9.75], TRAILHEADS['Riverside Park']] },
  { name: 'Kestrel River', waypoints: [TRAILHEADS['Riverside Park'], [16.7, 11.5], TRAILHEADS['Kestrel River']] },
  { name: 'Sagebrush Loop', waypoints: [TRAILHEADS.Sagebrush, [18.7, 8.1], [19.3, 8.9], [18.7, 9.7], TRAILHEADS.Sagebrush] },
  { name: 'Wildhorse Overlook', waypoints: [TRAILHEADS.Sagebrush, [18.1, 7.3], [19.1, 6.2]] },
];
