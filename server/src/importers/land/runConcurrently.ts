import { availableParallelism } from 'node:os';

import { range } from 'es-toolkit';

import type { StageProgress } from '../progress';

/** Each task keeps one PostgreSQL backend busy. */
const WORKER_COUNT = Math.min(availableParallelism(), 4);

/** Runs `runTask` on every item, a few at a time, and starts no more after a failure. */
export async function runConcurrently<Item>(
  progress: StageProgress,
  activity: string,
  items: Item[],
  runTask: (item: Item) => Promise<unknown>,
): Promise<void> {
  const pendingItems = items.toReversed();

  async function runWorker(): Promise<void> {
    for (let item = pendingItems.pop(); item !== undefined; item = pendingItems.pop()) {
      progress.setStatus(`${activity}, ${items.length - pendingItems.length} of ${items.length}`);
      await runTask(item);
    }
  }

  try {
    await Promise.all(range(WORKER_COUNT).map(runWorker));
  } finally {
    pendingItems.length = 0;
  }
}
