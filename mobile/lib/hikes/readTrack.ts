import { buildTrack, type Track } from '@lodgepole/core/track/buildTrack';
import type { TrackPoint } from '@lodgepole/core/track/fix';

import { getAppDatabase } from '../database/appDatabase';
import type { Services } from '../services';

/** Every stored fix of the hike from `startMs` on, in time order. */
export function readTrackPoints(services: Services, hikeId: string, startMs = 0): TrackPoint[] {
  return getAppDatabase(services).selectRows<TrackPoint>(
    `SELECT time_ms AS timeMs, lat, lon, alt_m AS altM, accuracy_m AS accuracyM,
       terrain_alt_m AS terrainAltM, interval_index AS intervalIndex
     FROM track_points
     WHERE hike_id = ? AND time_ms >= ?
     ORDER BY time_ms`,
    [hikeId, startMs],
  );
}

/** The hike's filtered segments, profile and totals. */
export function readTrack(services: Services, hikeId: string): Track {
  return buildTrack(readTrackPoints(services, hikeId));
}
