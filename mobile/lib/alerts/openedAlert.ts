import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getQueryClient } from '../api/queryClient';
import { type Services, useServices } from '../services';
import { fetchSnapshot } from './fetchSnapshot';
import type { ReceivedAlert } from './snapshot';

export interface OpenedAlert extends ReceivedAlert {
  /** The server no longer lists it. Its text stays on the screen for a hiker who is reading it. */
  isWithdrawn?: boolean;
}

function getQueryKey(alertId: string): string[] {
  return ['alerts', 'detail', alertId];
}

/** Hands the alert to its screen, which then needs no connection. */
export function openAlert(services: Services, received: ReceivedAlert): void {
  const { id } = received.alert;
  // updatedAt 0 makes the screen refetch it, with its outline in full detail.
  getQueryClient(services).setQueryData(getQueryKey(id), received, { updatedAt: 0 });
  router.push(`/alerts/${id}`);
}

async function loadAlert(services: Services, alertId: string): Promise<OpenedAlert | null> {
  const snapshot = await fetchSnapshot(services, `/alerts/${encodeURIComponent(alertId)}`);
  const [alert] = snapshot.alerts;
  if (alert) return { alert, snapshot };
  const previous = getQueryClient(services).getQueryData<OpenedAlert | null>(getQueryKey(alertId));
  return previous ? { alert: previous.alert, snapshot, isWithdrawn: true } : null;
}

export function useOpenedAlert(alertId: string): UseQueryResult<OpenedAlert | null> {
  const services = useServices();
  return useQuery({ queryKey: getQueryKey(alertId), queryFn: () => loadAlert(services, alertId) });
}
