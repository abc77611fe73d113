import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore } from 'zustand';

import { getAppDatabase } from '../database/appDatabase';
import { runInTransaction } from '../database/transaction';
import type { Services } from '../services';
import { notifyWarning } from './warningText';

export const getStorageFailureStore = memoizeWeakly((_services: Services) =>
  createStore(() => ({ hasFailed: false })),
);

/** Runs `write` in a transaction. A failure is reported to the hiker at once, and returns false. */
export function tryWriteRecording(services: Services, write: () => void): boolean {
  try {
    runInTransaction(getAppDatabase(services), write);
    return true;
  } catch (error) {
    const store = getStorageFailureStore(services);
    if (!store.getState().hasFailed) {
      console.warn('Write of the recording failed', error);
      store.setState({ hasFailed: true });
      void notifyWarning(services, 'storageFull');
    }
    return false;
  }
}
