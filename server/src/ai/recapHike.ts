import type { RecapRequest, RecapResponse } from '@lodgepole/core/api/ai';
import { formatDistance } from '@lodgepole/core/units/length';
import { formatDuration } from '@lodgepole/core/units/time';
import { uniqBy } from 'es-toolkit';

import { findTrail } from '../trails/queries';
import type { AiDependencies } from './aiDependencies';
import { formatOptionalElevation, toPlaceFacts } from './facts';
import { generateParagraph } from './generateParagraph';
import type { RecapData } from './model/modelTask';
import { listPlacesAlongLine } from './queries';

export async function recapHike(
  dependencies: AiDependencies,
  hike: RecapRequest,
): Promise<RecapResponse> {
  const { database, catalog, languageModel } = dependencies;
  const { units } = hike;
  const trail = hike.trailId ? await findTrail(database, catalog, hike.trailId) : null;
  const places = await listPlacesAlongLine(dependencies, hike.positions);
  const data: RecapData = {
    hikeName: hike.name,
    trailName: trail?.name ?? null,
    areaName: trail?.areaName ?? null,
    distance: formatDistance(hike.distanceM, units),
    duration: formatDuration(hike.durationS),
    movingTime: hike.movingTimeS ? formatDuration(hike.movingTimeS) : null,
    gain: formatOptionalElevation(hike.gainM, units),
    maxElevation: formatOptionalElevation(hike.maxElevationM, units),
    placesPassed: uniqBy(places, ({ name }) => name).map((place) => toPlaceFacts(place, units)),
  };
  return {
    text: await generateParagraph(languageModel, { name: 'recap', data }),
    placeNames: data.placesPassed.map(({ name }) => name),
    isSample: languageModel.isSample,
  };
}
