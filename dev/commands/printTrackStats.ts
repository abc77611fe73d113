import { buildTrack } from '@lodgepole/core/track/buildTrack';
import { runCommand } from '@lodgepole/server/commands/runCommand';
import { getErrorMessage, OperatorError } from '@lodgepole/server/errors';
import { Command } from 'commander';
import { mapValues, round } from 'es-toolkit';

import { readGpxTrackPoints } from '../tracks/gpxTrackPoints';

async function printTrackStats(filePath: string): Promise<void> {
  const points = await readGpxTrackPoints(filePath).catch((error: unknown) => {
    throw new OperatorError(`Cannot read ${filePath}: ${getErrorMessage(error)}`);
  });
  const { distanceM, gainM, lossM } = buildTrack(points);
  const totals = mapValues({ distanceM, gainM, lossM }, (value) => round(value, 1));
  console.log(JSON.stringify({ ...totals, pointCount: points.length }));
}

await runCommand(async () => {
  await new Command('track:stats')
    .description("Runs a GPX file through the recorder's filter")
    .argument('<file>', 'GPX file')
    .action(printTrackStats)
    .parseAsync();
});
