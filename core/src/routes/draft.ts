import { isEqual } from 'es-toolkit';

import type { RouteRequest } from '../api/routing';

/** Keeps a stored draft under about 100 KB. */
const MAX_UNDO_COUNT = 50;

/** An unsaved route with its undo history. */
export interface Draft {
  request: RouteRequest;
  undoStack: RouteRequest[];
  redoStack: RouteRequest[];
}

export function createDraft({
  stops = [],
  avoidPrivateLand = true,
}: Partial<RouteRequest> = {}): Draft {
  return { request: { stops, avoidPrivateLand }, undoStack: [], redoStack: [] };
}

export function differsFromSaved(draft: Draft, savedRequest: Partial<RouteRequest>): boolean {
  return !isEqual(draft.request, createDraft(savedRequest).request);
}

export function changeDraft(draft: Draft, change: Partial<RouteRequest>): Draft {
  return {
    request: { ...draft.request, ...change },
    undoStack: [...draft.undoStack, draft.request].slice(-MAX_UNDO_COUNT),
    redoStack: [],
  };
}

export function undoChange(draft: Draft): Draft {
  const request = draft.undoStack.at(-1);
  if (!request) return draft;
  return {
    request,
    undoStack: draft.undoStack.slice(0, -1),
    redoStack: [...draft.redoStack, draft.request],
  };
}

export function redoChange(draft: Draft): Draft {
  const request = draft.redoStack.at(-1);
  if (!request) return draft;
  return {
    request,
    undoStack: [...draft.undoStack, draft.request],
    redoStack: draft.redoStack.slice(0, -1),
  };
}
