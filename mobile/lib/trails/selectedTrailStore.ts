import type { Trail } from '@lodgepole/core/api/trails';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore } from 'zustand';

import type { Services } from '../services';

/** The trail that is highlighted on the Map or open in Trail detail. */
export const getSelectedTrailStore = memoizeWeakly((_services: Services) =>
  createStore<{ trail: Trail | null }>(() => ({ trail: null })),
);
