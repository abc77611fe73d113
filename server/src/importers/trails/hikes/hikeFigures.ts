import type { TrailDetail } from '@lodgepole/core/api/trails';
import type { LineString, Position } from '@lodgepole/core/geo/coordinates';
import type { ElevationModel } from '@lodgepole/core/terrain/elevationModel';
import { rateDifficulty } from '@lodgepole/core/trails/difficulty';
import { measureElevation } from '@lodgepole/core/trails/elevationFigures';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import { isNotNil } from 'es-toolkit';

import { getWalkEnds, getWalkLengthM, getWalkPositions } from '../network/graph';
import type { Hike } from './buildHikes';

type HikeFigures = Pick<
  TrailDetail,
  'geometry' | 'lengthM' | 'gainM' | 'difficulty' | 'elevationProfile'
>;

export async function measureHike(
  hike: Hike,
  elevationModel: ElevationModel,
): Promise<HikeFigures> {
  const { routeType, walk } = hike;
  const coordinates = await orientUphill(hike, elevationModel);
  const geometry: LineString = { type: 'LineString', coordinates };
  const lengthM = Math.round(getWalkLengthM(walk) * (routeType === 'out_and_back' ? 2 : 1));
  const hikePositions = getHikePositions({ geometry, routeType });
  const elevation = await measureElevation(elevationModel, hikePositions, lengthM);
  const gainM = elevation?.gainM ?? null;
  return {
    geometry,
    lengthM,
    gainM,
    difficulty: rateDifficulty({ lengthM, gainM, routeType }),
    elevationProfile: elevation?.elevationProfile ?? [],
  };
}

/** Where either end could be the start, the lower one is likelier, and never understates gain. */
async function orientUphill(hike: Hike, elevationModel: ElevationModel): Promise<Position[]> {
  const positions = getWalkPositions(hike.walk);
  if (!hike.isReversible) return positions;
  const endPositions = getWalkEnds(hike.walk).map(({ position }) => position);
  const [startM, endM] = await elevationModel.sampleElevations(endPositions);
  return isNotNil(startM) && isNotNil(endM) && endM < startM ? positions.toReversed() : positions;
}
