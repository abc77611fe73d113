import { type PlanRequest, type PlanResponse, planResponseSchema } from '@lodgepole/core/api/ai';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { useStore } from 'zustand';

import { type Services, useServices } from '../services';
import { createPersistedStore } from '../state/persistedStore';
import { requestAi } from './requestAi';

export interface TripPlan {
  request: PlanRequest;
  response: Extract<PlanResponse, { status: 'planned' }>;
}

/** The latest plan, which stays readable offline. */
const getTripPlanStore = memoizeWeakly(({ keyValueStore }: Services) =>
  createPersistedStore<{ plan: TripPlan | null }>(keyValueStore, 'tripPlan', { plan: null }),
);

/** Only a `planned` response replaces the stored plan. */
export async function generateTripPlan(
  services: Services,
  request: PlanRequest,
): Promise<PlanResponse> {
  const response = await requestAi(services, 'plan', request, planResponseSchema);
  const store = getTripPlanStore(services);
  await store.hydration;
  if (response.status === 'planned') store.setState({ plan: { request, response } });
  return response;
}

export function useTripPlan(): TripPlan | null {
  return useStore(getTripPlanStore(useServices()), ({ plan }) => plan);
}

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}
