import { alertZonesStage } from './alertZonesStage';
import { basemapStage } from './basemap/basemapStage';
import { landStage } from './land/landStage';
import { photosStage } from './photos/photosStage';
import { placesStage } from './places/placesStage';
import { routingStage } from './routingStage';
import { searchStage } from './searchStage';
import type { ImportPhase } from './stage';
import { statesStage } from './states';
import { contourStage, terrainStage } from './terrain/elevationStages';
import { trailsStage } from './trails/trailsStage';
import { trailTilesStage } from './trails/trailTilesStage';

/** In dependency order: a stage may read what earlier phases and the stages before it wrote. */
export const IMPORT_PHASES: ImportPhase[] = [
  {
    stages: [statesStage, basemapStage, landStage, alertZonesStage],
    concurrentStage: terrainStage,
  },
  {
    stages: [placesStage, trailsStage, routingStage, trailTilesStage, photosStage, searchStage],
    concurrentStage: contourStage,
  },
];
