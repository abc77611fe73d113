import path from 'node:path';

import { STATE_NAMES_BY_CODE } from '@lodgepole/core/geo/states';
import { Command, InvalidArgumentError } from 'commander';

import { readEnvironment } from '../config';
import { fetchState } from '../fetch/fetchState';
import { publisherUrlsSchema } from '../fetch/publisherUrls';
import { reportToTerminal } from '../importers/progress';
import { runCommand } from './runCommand';

/** The retries of a request then span about a minute. */
const RETRY_DELAY_MS = 2000;

function parseStateCode(text: string): string {
  const stateCode = text.toUpperCase();
  if (stateCode in STATE_NAMES_BY_CODE) return stateCode;
  throw new InvalidArgumentError('Expected a two-letter postal code, such as CO.');
}

async function fetchData(dataDirectory: string, options: { state: string }): Promise<void> {
  await fetchState({
    stateCode: options.state,
    dataDirectory: path.resolve(dataDirectory),
    publisherUrls: readEnvironment(publisherUrlsSchema),
    retryDelayMs: RETRY_DELAY_MS,
    reportProgress: reportToTerminal,
  });
  console.log(`Import it with: npm run data:import -- ${dataDirectory}`);
}

await runCommand(async () => {
  await new Command('data:fetch')
    .description("Downloads a state's datasets, and adds them to <directory>/datasets.json")
    .argument('<directory>', 'data directory')
    .requiredOption('--state <code>', 'postal code of a state or territory', parseStateCode)
    .action(fetchData)
    .parseAsync();
});
