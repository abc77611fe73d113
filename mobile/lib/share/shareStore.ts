import type { SosCause } from '@lodgepole/core/api/share';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import type { Fix } from '@lodgepole/core/track/fix';
import { createStore, useStore } from 'zustand';

import { getAppDatabase } from '../database/appDatabase';
import { readStateTable, writeStateTable } from '../database/stateTable';
import { runInTransaction } from '../database/transaction';
import { type Services, useServices } from '../services';

export interface ShareContact {
  id: string;
  name: string;
  /** In E.164 form. */
  phone: string;
}

export interface Sos {
  isActive: boolean;
  cause: SosCause;
  sequence: number;
  changedAtMs: number;
  isAcknowledged: boolean;
}

/** What a request needs to write to a share. */
export interface ShareAccess {
  id: string;
  /** The ID that started the share, which stays its owner after a reset in Settings. */
  installId: string;
}

export interface ActiveShare extends ShareAccess {
  link: string;
  contactIds: string[];
  isLinkSent: boolean;
  expectedReturnAtMs: number | null;
  /** The return time that the server holds. */
  acknowledgedReturnAtMs: number | null;
  lastUploadAtMs: number;
  statusSequence: number;
  lastQueuedFix: Fix | null;
  /** Null until SOS is first raised. */
  sos: Sos | null;
}

/** Each field is a row of `share_state`. */
interface ShareState {
  contacts: ShareContact[];
  share: ActiveShare | null;
  /** Stopped shares whose end the server has not acknowledged. */
  pendingStops: ShareAccess[];
  /** A share that the server ended by itself, until the hiker has seen that. */
  timedOutShare: ActiveShare | null;
}

const INITIAL_STATE: ShareState = {
  contacts: [],
  share: null,
  pendingStops: [],
  timedOutShare: null,
};

export const getShareStore = memoizeWeakly((services: Services) =>
  createStore(() => readStateTable(services, 'share_state', INITIAL_STATE)),
);

/** Throws, and changes nothing, if `change` cannot be stored. */
export function saveShareState(services: Services, change: Partial<ShareState>): void {
  runInTransaction(getAppDatabase(services), () =>
    writeStateTable(services, 'share_state', change),
  );
  getShareStore(services).setState(change);
}

/** The change applies even when it cannot be stored, so SOS and Stop work on a full disk. */
export function updateShareState(services: Services, change: Partial<ShareState>): void {
  try {
    saveShareState(services, change);
  } catch (error) {
    console.warn('Write of share_state failed', error);
    getShareStore(services).setState(change);
  }
}

export function getActiveShare(services: Services): ActiveShare | null {
  return getShareStore(services).getState().share;
}

/** Does nothing unless `shareId` is still active, so a late response cannot touch a later share. */
export function updateActiveShare(
  services: Services,
  shareId: string,
  change: Partial<ActiveShare>,
): void {
  const share = getActiveShare(services);
  if (share?.id === shareId) updateShareState(services, { share: { ...share, ...change } });
}

export function isSharing(services: Services): boolean {
  return getActiveShare(services) !== null;
}

export function useShareState<Value>(select: (state: ShareState) => Value): Value {
  return useStore(getShareStore(useServices()), select);
}

export function useActiveShare(): ActiveShare | null {
  return useShareState(({ share }) => share);
}
