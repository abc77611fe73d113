import {
  MAX_RECAP_POSITION_COUNT,
  type RecapRequest,
  recapResponseSchema,
} from '@lodgepole/core/api/ai';
import { type Position, toPosition } from '@lodgepole/core/geo/coordinates';
import { sampleEvenly } from '@lodgepole/core/sampleEvenly';
import { isUsableFix } from '@lodgepole/core/track/fix';

import { getAppDatabase } from '../database/appDatabase';
import { tryWrite } from '../database/tryWrite';
import type { Hike } from '../hikes/hike';
import { invalidateHikes } from '../hikes/hikeQueries';
import { readTrackPoints } from '../hikes/readTrack';
import type { Services } from '../services';
import { getSettingsStore } from '../settings/settingsStore';
import { requestAi } from './requestAi';

/** Part of the stored text, so that a sample stays marked wherever the recap is read. */
const SAMPLE_PREFIX = 'Sample answer: ';

export function parseRecap(recap: string): { text: string; isSample: boolean } {
  const isSample = recap.startsWith(SAMPLE_PREFIX);
  return { text: isSample ? recap.slice(SAMPLE_PREFIX.length) : recap, isSample };
}

function readDownsampledTrack(services: Services, hikeId: string): Position[] {
  const points = readTrackPoints(services, hikeId).filter(isUsableFix);
  return sampleEvenly(points, MAX_RECAP_POSITION_COUNT).map(toPosition);
}

/** Saves the recap with the hike. When the request fails, it rejects and stores nothing. */
export async function generateRecap(services: Services, hike: Hike): Promise<void> {
  const { id, name, trailId, distanceM, durationS, gainM } = hike;
  const request: RecapRequest = {
    name,
    trailId,
    distanceM,
    durationS,
    gainM,
    positions: readDownsampledTrack(services, id),
    units: getSettingsStore(services).getState().units,
  };
  const { text, isSample } = await requestAi(services, 'recap', request, recapResponseSchema);
  const recap = isSample ? SAMPLE_PREFIX + text : text;
  tryWrite(services, 'Couldn’t save the recap.', () =>
    getAppDatabase(services).execute('UPDATE hikes SET recap = ? WHERE id = ?', [recap, id]),
  );
  await invalidateHikes(services);
}
