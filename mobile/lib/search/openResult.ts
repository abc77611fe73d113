import type { Place } from '@lodgepole/core/api/search';
import type { TrailSummary } from '@lodgepole/core/api/trails';
import { router } from 'expo-router';

import type { Services } from '../services';
import { getExploreStore } from '../trails/exploreStore';
import { addRecentSearch } from './recentSearches';

/** Trail detail replaces Search, so that Back shows the trail on the Map. */
export function openTrailResult(services: Services, trail: TrailSummary): void {
  void addRecentSearch(services, trail.name);
  getExploreStore(services).getState().showTrail(trail);
  router.replace(`/trails/${trail.id}`);
}

export function openPlaceResult(services: Services, place: Place): void {
  void addRecentSearch(services, place.name);
  getExploreStore(services).getState().showPlace(place);
  router.dismissTo('/');
}
