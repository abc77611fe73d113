import { sortBy } from 'es-toolkit';

import type { TrailSort, TrailSummary } from '../api/trails';

/** Reorders `trails`, which must be nearest first. Ties stay in that order. */
export function sortTrails<Item extends TrailSummary>(trails: Item[], sort: TrailSort): Item[] {
  switch (sort) {
    case 'distance':
      return trails;
    case 'length':
      return sortBy(trails, [(trail) => trail.lengthM]);
    case 'rating':
      return sortBy(trails, [(trail) => -(trail.ratingAvg ?? 0), (trail) => -trail.ratingCount]);
  }
}
