import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore } from 'zustand';

import type { Services } from '../services';

interface Toast {
  message: string;
  kind: 'success' | 'error';
}

export const getToastStore = memoizeWeakly((_services: Services) =>
  createStore<{ toast: Toast | null }>(() => ({ toast: null })),
);

/** Briefly confirms an action. A problem that the hiker must act on belongs in a `Notice`. */
export function showToast(
  services: Services,
  message: string,
  kind: Toast['kind'] = 'success',
): void {
  getToastStore(services).setState({ toast: { message, kind } });
}
