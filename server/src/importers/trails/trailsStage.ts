import { formatCount } from '@lodgepole/core/units/quantity';

import { countTrails } from '../../catalog/queries';
import type { ImportStage } from '../stage';
import { buildTrailNetwork } from './hikes/buildHikes';
import { createNetworkWriter } from './networkWriter';
import { publishTrails } from './publishTrails';
import { readBatchAccessPoints, stageAccess } from './stagedAccess';
import { readBatchLines, stageLines } from './stagedLines';
import { dropStagedSources, stageSources } from './stagedSources';
import { createTrailTables, finishTrailTables } from './tables';

/** Builds the trail graph and the list of trails. docs/trails.md describes the rules. */
export const trailsStage: ImportStage = {
  title: 'Trails',
  version: 6,
  async run(context) {
    const { catalog, database, progress } = context;
    await createTrailTables(database);
    await stageSources(context);

    progress.setStatus('joining segments');
    await stageAccess(database);
    const batchIndexes = await stageLines(database);

    const writeNetwork = createNetworkWriter(context);
    for (const [index, batchIndex] of batchIndexes.entries()) {
      progress.setStatus(`building the graph, batch ${index + 1} of ${batchIndexes.length}`);
      const [lines, accessPoints] = await Promise.all([
        readBatchLines(database, batchIndex),
        readBatchAccessPoints(database, batchIndex),
      ]);
      await writeNetwork(buildTrailNetwork(lines, accessPoints));
    }
    await dropStagedSources(database);

    progress.setStatus('indexing');
    await publishTrails(database);
    await finishTrailTables(database);
    return `${formatCount(await countTrails(database, catalog), 'trail')}`;
  },
};
