import { MAX_STOP_COUNT, type RouteRequest } from '@lodgepole/core/api/routing';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import type { StopMarker } from '@lodgepole/core/map/overlays/stopOverlay';
import {
  changeDraft,
  createDraft,
  differsFromSaved,
  type Draft,
  redoChange,
  undoChange,
} from '@lodgepole/core/routes/draft';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { applyStopEdit, type StopEdit } from '@lodgepole/core/routes/stopEdits';
import { useMemo, useState } from 'react';

import { useServices } from '../services';
import { showToast } from '../toast/toastStore';
import { updateDraft, useDraft } from './draftStore';
import { listStopMarkers } from './stopMarkers';
import { type Routing, useRouting } from './useRouting';

/** A selected stop, and the edit that the next map press applies at its index. */
interface Selection {
  stopIndex: number;
  kind: 'move' | 'insert';
}

export interface Planner {
  draft: Draft;
  routing: Routing;
  markers: StopMarker[];
  selection: Selection | null;
  setSelection: (selection: Selection | null) => void;
  /** Applies the selection's edit at `stop`, or appends `stop` if there is no selection. */
  pickPosition: (stop: LatLon) => void;
  editStops: (edit: StopEdit) => void;
  setAvoidPrivateLand: (avoidPrivateLand: boolean) => void;
  undo: () => void;
  redo: () => void;
  /** Restores the saved route, as one undo step. Null if there is none, or it is unchanged. */
  discardChanges: (() => void) | null;
}

export function usePlanner(savedRoute: PlannedRoute | null): Planner {
  const services = useServices();
  const draft = useDraft(savedRoute);
  const routing = useRouting(draft.request);
  const [selection, setSelection] = useState<Selection | null>(null);
  const { stops } = draft.request;
  const markers = useMemo(() => listStopMarkers(stops, routing.result), [stops, routing.result]);

  function applyUpdate(update: (draft: Draft) => Draft): void {
    updateDraft(services, savedRoute, update);
    setSelection(null);
    services.haptics.playEffect('selection');
  }

  function applyChange(change: Partial<RouteRequest>): void {
    applyUpdate((currentDraft) => changeDraft(currentDraft, change));
  }

  function editStops(edit: StopEdit): void {
    // Map presses arrive asynchronously, so `stops` may already be stale.
    applyUpdate((currentDraft) => {
      const editedStops = applyStopEdit(currentDraft.request.stops, edit);
      return editedStops ? changeDraft(currentDraft, { stops: editedStops }) : currentDraft;
    });
  }

  function pickPosition(stop: LatLon): void {
    if (selection) editStops({ ...selection, stop });
    else if (stops.length < MAX_STOP_COUNT) editStops({ kind: 'add', stop });
    else showToast(services, `A route can have up to ${MAX_STOP_COUNT} stops.`, 'error');
  }

  return {
    draft,
    routing,
    markers,
    selection,
    setSelection,
    pickPosition,
    editStops,
    setAvoidPrivateLand: (avoidPrivateLand) => applyChange({ avoidPrivateLand }),
    undo: () => applyUpdate(undoChange),
    redo: () => applyUpdate(redoChange),
    discardChanges:
      savedRoute && differsFromSaved(draft, savedRoute)
        ? () => applyChange(createDraft(savedRoute).request)
        : null,
  };
}
