import type { CheckIn } from '@lodgepole/core/checkIn/checkIn';
import type { Stillness } from '@lodgepole/core/checkIn/stillness';
import type { Course } from '@lodgepole/core/following/course';
import { type Following, INITIAL_FOLLOWING } from '@lodgepole/core/following/following';
import type { EntryWarningState } from '@lodgepole/core/land/entryWarning';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import type { RecordingInterval } from '@lodgepole/core/track/intervals';
import { createStore, useStore } from 'zustand';

import { readStateTable, writeStateTable } from '../database/stateTable';
import type { WarningAvailability } from '../land/warningAvailability';
import { type Services, useServices } from '../services';
import { tryWriteRecording } from './storageFailure';
import type { WarningKind } from './warningText';

export interface ActiveHike {
  id: string;
  name: string;
  intervals: RecordingInterval[];
}

/** Everything about the hike in progress but its track. Each field is a row of `recording_state`. */
export interface RecordingState {
  hike: ActiveHike | null;
  pause: { stillness: Stillness; hasWalkedOn: boolean } | null;
  /** Null while check-in is off or paused. */
  checkIn: CheckIn | null;
  course: Course | null;
  /** Followed in place of `course` while it is set. */
  wayBack: Course | null;
  following: Following;
  dismissedWarnings: WarningKind[];
  landWarnings: EntryWarningState;
  /** Null until the hike has had a fix on a tier with land warnings. */
  landWarningAvailability: WarningAvailability | null;
  /** Null until the pedometer has reported in that way. */
  watchedStepCount: number | null;
  historyStepCount: number | null;
}

export const IDLE_STATE: RecordingState = {
  hike: null,
  pause: null,
  checkIn: null,
  course: null,
  wayBack: null,
  following: INITIAL_FOLLOWING,
  dismissedWarnings: [],
  landWarnings: {},
  landWarningAvailability: null,
  watchedStepCount: null,
  historyStepCount: null,
};

export const getRecordingStore = memoizeWeakly((services: Services) =>
  createStore(() => readStateTable(services, 'recording_state', IDLE_STATE)),
);

export function writeRecordingState(services: Services, state: Partial<RecordingState>): void {
  writeStateTable(services, 'recording_state', state);
}

/** The change applies even when it cannot be stored, so check-in works on a full disk. */
export function updateRecording(services: Services, change: Partial<RecordingState>): void {
  tryWriteRecording(services, () => writeRecordingState(services, change));
  getRecordingStore(services).setState(change);
}

/** True while a hike is recording or paused. */
export function isHikeInProgress(services: Services): boolean {
  return getRecordingStore(services).getState().hike !== null;
}

export function useRecording<Value>(select: (state: RecordingState) => Value): Value {
  return useStore(getRecordingStore(useServices()), select);
}

/** True while a hike is recording or paused. */
export function useIsRecording(): boolean {
  return useRecording(({ hike }) => hike !== null);
}
