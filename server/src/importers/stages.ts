import type { ImportStage } from './stage';
import { trailsStage } from './trails/trailsStage';

/** In dependency order: a stage may read what the stages before it wrote. */
export const IMPORT_STAGES: ImportStage[] = [trailsStage];
