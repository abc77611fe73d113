import { getAppDatabase } from '@lodgepole/mobile/lib/database/appDatabase';
import type { Hike } from '@lodgepole/mobile/lib/hikes/hike';
import type { Services } from '@lodgepole/mobile/lib/services';

import { buildInsertStatements, buildStoredHike } from './storedHike';

export function insertHike(services: Services, storedHike = buildStoredHike()): Hike {
  for (const [statement, parameters] of buildInsertStatements(storedHike)) {
    getAppDatabase(services).execute(statement, parameters);
  }
  return storedHike.hike;
}
