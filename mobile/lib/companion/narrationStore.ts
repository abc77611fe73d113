import type { Narration } from '@lodgepole/core/api/ai';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore } from 'zustand';

import { readStateTable, writeStateTable } from '../database/stateTable';
import type { Services } from '../services';

/** Several long hikes' worth, and below the API's `MAX_NARRATED_ID_COUNT`. */
const MAX_TRANSCRIPT_LENGTH = 200;

export interface TranscriptEntry extends Narration {
  spokenAtMs: number;
  isSample: boolean;
}

interface NarrationState {
  /** When narration turns itself off. Null while it is off. */
  endsAtMs: number | null;
  /** Newest first. A subject in it is not narrated again. */
  transcript: TranscriptEntry[];
}

const INITIAL_STATE: NarrationState = { endsAtMs: null, transcript: [] };

export const getNarrationStore = memoizeWeakly((services: Services) =>
  createStore(() => readStateTable(services, 'narration_state', INITIAL_STATE)),
);

/** The change applies even when it cannot be stored, so narration can stop on a full disk. */
export function updateNarration(services: Services, change: Partial<NarrationState>): void {
  getNarrationStore(services).setState(change);
  try {
    writeStateTable(services, 'narration_state', change);
  } catch (error) {
    console.warn('Write to narration_state failed', error);
  }
}

export function isNarrating(services: Services): boolean {
  return getNarrationStore(services).getState().endsAtMs !== null;
}

export function addTranscriptEntry(services: Services, entry: TranscriptEntry): void {
  const { transcript } = getNarrationStore(services).getState();
  updateNarration(services, { transcript: [entry, ...transcript].slice(0, MAX_TRANSCRIPT_LENGTH) });
}
