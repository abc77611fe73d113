import { execFile, type PromiseWithChild } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import type { PackServer } from './packClient';

const ENTRY_PATH = fileURLToPath(new URL('./builderMain.ts', import.meta.url));

export interface BuildCost {
  durationMs: number;
  peakMemoryBytes: number;
  eventLoopDelayP99Ms: number;
}

/** Builds the next queued pack in a process of its own, which prints its `BuildCost` as JSON. */
export function startBuilderProcess({
  databaseUrl,
  dependencies,
}: PackServer): PromiseWithChild<{ stdout: string }> {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: { ...process.env, DATABASE_URL: databaseUrl, STORAGE_DIR: dependencies.storageDirectory },
  });
}
