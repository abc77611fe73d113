import { parseCronItems, run, type Runner } from 'graphile-worker';

import type { ServerDependencies } from '../dependencies';
import { JOBS } from './jobs';
import { jobLogger } from './logger';

/** Jobs share the API's pool of 10 connections, and must leave most of them to requests. */
const JOB_CONCURRENCY = 3;

export function startJobWorker(dependencies: ServerDependencies): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name, maxAttempts: 1 } }] : [],
  );
  return run({
    pgPool: dependencies.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: jobLogger,
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
  });
}
