import { basemapStage } from './basemap/basemapStage';
import { landStage } from './land/landStage';
import { placesStage } from './places/placesStage';
import { searchStage } from './searchStage';
import type { ImportStage } from './stage';
import { statesStage } from './states';
import { contourStage } from './terrain/contourStage';
import { terrainStage } from './terrain/terrainStage';
import { trailsStage } from './trails/trailsStage';
import { trailTilesStage } from './trails/trailTilesStage';

/** In dependency order: a stage may read what the stages before it wrote. */
export const IMPORT_STAGES: ImportStage[] = [
  statesStage,
  terrainStage,
  contourStage,
  basemapStage,
  landStage,
  placesStage,
  trailsStage,
  trailTilesStage,
  searchStage,
];
