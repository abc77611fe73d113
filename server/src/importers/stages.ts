import type { ImportStage } from './stage';

/** In dependency order: a stage may read what the stages before it wrote. */
export const IMPORT_STAGES: ImportStage[] = [];
