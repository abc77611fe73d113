import type { ImportStage } from '../stage';
import { createTrailTables } from './tables';

export const trailsStage: ImportStage = {
  title: 'Trails',
  version: 1,
  async run({ database }) {
    await createTrailTables(database);
    return '0 trails';
  },
};
