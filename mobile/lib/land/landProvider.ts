import type { LandCoverage, LandPointResponse, LandStretch } from '@lodgepole/core/api/land';
import type { Trail } from '@lodgepole/core/api/trails';
import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import type { LandCellReader } from '@lodgepole/core/land/cellSearch';

import type { Services } from '../services';
import { findSavedLandProvider } from './savedLandProvider';
import { createServerLandProvider } from './serverLandProvider';

export interface LandProvider {
  readCells: LandCellReader;
  lookUpPoint(point: LatLon): Promise<LandPointResponse>;
  listTrailStretches(trail: Pick<Trail, 'id' | 'geometry'>): Promise<LandStretch[]>;
  getCoverage(bbox: Bbox): Promise<LandCoverage>;
}

/** The provider for questions about `bbox`. All land data but the tiles reaches the app here. */
export function getLandProvider(services: Services, bbox: Bbox): LandProvider {
  return findSavedLandProvider(services, bbox) ?? createServerLandProvider(services);
}
