import { completeTrack, type Track } from '@lodgepole/core/track/buildTrack';
import type { TrackPoint } from '@lodgepole/core/track/fix';
import {
  addTrackPoint,
  createTrackFilter,
  type TrackVertex,
} from '@lodgepole/core/track/trackFilter';
import { delay } from 'es-toolkit';

import { getAppDatabase } from '../database/appDatabase';
import type { Services } from '../services';

const NO_LIMIT = -1;
/** A day's hike has over 30,000 points, and filtering them in one go would block the screen. */
const PAGE_POINT_COUNT = 1000;

/** The stored fixes of the hike from `startMs` on, in time order. */
export function readTrackPoints(
  services: Services,
  hikeId: string,
  startMs = 0,
  maxCount = NO_LIMIT,
): TrackPoint[] {
  return getAppDatabase(services).selectRows<TrackPoint>(
    `SELECT time_ms AS timeMs, lat, lon, alt_m AS altM, accuracy_m AS accuracyM,
       terrain_alt_m AS terrainAltM, interval_index AS intervalIndex
     FROM track_points
     WHERE hike_id = ? AND time_ms >= ?
     ORDER BY time_ms
     LIMIT ?`,
    [hikeId, startMs, maxCount],
  );
}

/** The hike's filtered segments, profile and totals. Yields to the event loop between pages. */
export async function readTrack(services: Services, hikeId: string): Promise<Track> {
  const filter = createTrackFilter();
  const vertices: TrackVertex[] = [];
  let startMs = 0;
  for (;;) {
    const points = readTrackPoints(services, hikeId, startMs, PAGE_POINT_COUNT);
    vertices.push(...points.flatMap((point) => addTrackPoint(filter, point)));

    const lastPoint = points.at(-1);
    if (!lastPoint || points.length < PAGE_POINT_COUNT) return completeTrack(filter, vertices);
    startMs = lastPoint.timeMs + 1;
    await delay(0);
  }
}
