import {
  type NarrateRequest,
  type NarrateResponse,
  narrateResponseSchema,
} from '@lodgepole/core/api/ai';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { getDistanceM } from '@lodgepole/core/geo/distance';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { type Fix, isUsableFix } from '@lodgepole/core/track/fix';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import { createStore, useStore } from 'zustand';

import { isFeatureUnlocked } from '../billing/entitlementStore';
import { syncLocationUpdates } from '../location/locationUpdates';
import { getConnectivityStore } from '../network/connectivityStore';
import { getRecordingStore } from '../recording/recordingStore';
import { type Services, useServices } from '../services';
import { getSettingsStore } from '../settings/settingsStore';
import {
  addTranscriptEntry,
  getNarrationStore,
  isNarrating,
  updateNarration,
} from './narrationStore';
import { requestAi } from './requestAi';
import { isAudioBusy, speakText, stopSpeech } from './voice';

/** Narration keeps the GPS on, so it must not run for days when the hiker forgets it. */
const MAX_NARRATION_DURATION_MS = 12 * MS_PER_HOUR;
/** Leaves a pause between two subjects, and stays far below the server's rate limit. */
const MIN_REQUEST_INTERVAL_MS = 45_000;
/** Within this distance of a position with nothing new, the answer would be the same. */
const MIN_MOVEMENT_M = 100;

interface RequestThrottle {
  lastRequestAtMs: number;
  /** Where the server last had nothing new. */
  lastEmptyPosition: LatLon | null;
}

const INITIAL_THROTTLE: RequestThrottle = { lastRequestAtMs: -Infinity, lastEmptyPosition: null };

const getThrottleStore = memoizeWeakly((_services: Services) =>
  createStore(() => INITIAL_THROTTLE),
);

const getFailureStore = memoizeWeakly((_services: Services) =>
  createStore(() => ({ hasFailed: false })),
);

/** True while the latest request has failed. The next fix that is due repeats it. */
export function useIsNarrationFailing(): boolean {
  return useStore(getFailureStore(useServices()), ({ hasFailed }) => hasFailed);
}

export async function startNarration(services: Services): Promise<void> {
  getThrottleStore(services).setState(INITIAL_THROTTLE);
  getFailureStore(services).setState({ hasFailed: false });
  updateNarration(services, { endsAtMs: services.clock.getNowMs() + MAX_NARRATION_DURATION_MS });
  await syncLocationUpdates(services);
}

export async function stopNarration(services: Services): Promise<void> {
  if (!isNarrating(services)) return;
  updateNarration(services, { endsAtMs: null });
  stopSpeech(services);
  await syncLocationUpdates(services);
}

function isRequestDue(services: Services, position: LatLon): boolean {
  const { lastRequestAtMs, lastEmptyPosition } = getThrottleStore(services).getState();
  const hasMoved =
    !lastEmptyPosition || getDistanceM(lastEmptyPosition, position) >= MIN_MOVEMENT_M;
  return hasMoved && services.clock.getNowMs() - lastRequestAtMs >= MIN_REQUEST_INTERVAL_MS;
}

function listNarratedIds(services: Services): string[] {
  return getNarrationStore(services)
    .getState()
    .transcript.map(({ subjectId }) => subjectId);
}

async function fetchNarration(services: Services, { lat, lon }: LatLon): Promise<NarrateResponse> {
  const settingsStore = getSettingsStore(services);
  await settingsStore.hydration;
  const request: NarrateRequest = {
    lat,
    lon,
    trailId: getRecordingStore(services).getState().course?.trailId,
    narratedIds: listNarratedIds(services),
    units: settingsStore.getState().units,
  };
  return requestAi(services, 'narrate', request, narrateResponseSchema);
}

async function narratePosition(services: Services, position: LatLon): Promise<void> {
  const throttleStore = getThrottleStore(services);
  throttleStore.setState({ lastRequestAtMs: services.clock.getNowMs() });
  const { narration, isSample } = await fetchNarration(services, position);
  if (!narration || listNarratedIds(services).includes(narration.subjectId)) {
    throttleStore.setState({ lastEmptyPosition: position });
    return;
  }
  // Either can change during the request. The subject stays out of the transcript, to come later.
  if (!isNarrating(services) || isAudioBusy(services)) return;

  addTranscriptEntry(services, { ...narration, isSample, spokenAtMs: services.clock.getNowMs() });
  await speakText(services, narration.text);
}

/** A fix consumer, so it also runs with the screen off. */
export async function narrateNearby(services: Services, fixes: Fix[]): Promise<void> {
  const { endsAtMs } = getNarrationStore(services).getState();
  if (endsAtMs === null) return;
  const hasExpired = services.clock.getNowMs() >= endsAtMs;
  if (hasExpired || !(await isFeatureUnlocked(services, 'companion')))
    return stopNarration(services);

  const fix = fixes.filter(isUsableFix).at(-1);
  const { isOnline } = getConnectivityStore(services).getState();
  if (!fix || !isOnline || isAudioBusy(services) || !isRequestDue(services, fix)) return;

  try {
    await narratePosition(services, fix);
    getFailureStore(services).setState({ hasFailed: false });
  } catch (error) {
    console.warn('Narration request failed', error);
    getFailureStore(services).setState({ hasFailed: true });
  }
}
