import type { ImportStage } from './stage';
import { statesStage } from './states';
import { trailsStage } from './trails/trailsStage';

/** In dependency order: a stage may read what the stages before it wrote. */
export const IMPORT_STAGES: ImportStage[] = [statesStage, trailsStage];
