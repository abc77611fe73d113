import { sampleEvenly } from '@lodgepole/core/sampleEvenly';

import type { Hike } from '../hikes/hike';
import { readTrack } from '../hikes/readTrack';
import type { Workout } from '../platform/health';
import type { Services } from '../services';

/** Keeps a route well below the 1 MB that Health Connect allows for one record. */
export const MAX_WORKOUT_LOCATION_COUNT = 5000;

export async function buildWorkout(services: Services, hike: Hike): Promise<Workout> {
  const { id, name, startedAtMs, distanceM, steps, gainM } = hike;
  // Health Connect rejects an empty interval, and a location outside the interval.
  const endedAtMs = Math.max(hike.endedAtMs ?? startedAtMs, startedAtMs + 1);
  const { segments } = await readTrack(services, id);
  const vertices = segments
    .flat()
    .filter(({ timeMs }) => timeMs >= startedAtMs && timeMs < endedAtMs);
  const route = sampleEvenly(vertices, MAX_WORKOUT_LOCATION_COUNT).map(
    ({ timeMs, lat, lon, elevationM, accuracyM }) => ({
      timeMs,
      lat,
      lon,
      accuracyM,
      altM: elevationM,
    }),
  );
  return { id, name, startedAtMs, endedAtMs, distanceM, steps, gainM, route };
}
