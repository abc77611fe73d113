import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createDraft, type Draft } from '@lodgepole/core/routes/draft';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { omit } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type Services, useServices } from '../services';
import { createPersistedStore } from '../state/persistedStore';

const NEW_ROUTE_KEY = 'new';

interface DraftState {
  /** By route ID or `NEW_ROUTE_KEY`, so that editing a saved route replaces no other draft. */
  drafts: Record<string, Draft>;
}

export const getDraftStore = memoizeWeakly(({ keyValueStore }: Services) =>
  createPersistedStore<DraftState>(keyValueStore, 'routeDrafts', { drafts: {} }),
);

/** `savedRoute` is the route being edited, or null for a new one. */
export function updateDraft(
  services: Services,
  savedRoute: PlannedRoute | null,
  update: (draft: Draft) => Draft,
): void {
  const key = savedRoute?.id ?? NEW_ROUTE_KEY;
  getDraftStore(services).setState(({ drafts }) => ({
    drafts: { ...drafts, [key]: update(drafts[key] ?? createDraft(savedRoute ?? {})) },
  }));
}

export function deleteDraft(services: Services, routeId = NEW_ROUTE_KEY): void {
  getDraftStore(services).setState(({ drafts }) => ({ drafts: omit(drafts, [routeId]) }));
}

export function useDraft(savedRoute: PlannedRoute | null): Draft {
  const key = savedRoute?.id ?? NEW_ROUTE_KEY;
  const storedDraft = useStore(getDraftStore(useServices()), ({ drafts }) => drafts[key]);
  return useMemo(() => storedDraft ?? createDraft(savedRoute ?? {}), [storedDraft, savedRoute]);
}
