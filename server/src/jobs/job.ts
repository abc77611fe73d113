import type { ServerDependencies } from '../dependencies';

/** Background work that any one replica runs. A job that throws is retried with backoff. */
export interface Job {
  name: string;
  /** A five-field cron pattern in UTC. A scheduled run is not retried: the next one follows. */
  schedule?: string;
  run(dependencies: ServerDependencies, payload?: unknown): Promise<void>;
}
