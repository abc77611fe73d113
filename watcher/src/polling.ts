import type { WatcherState } from '@lodgepole/core/api/watcher';
import { delay } from 'es-toolkit';

/** With a request's latency, SOS shows within 5 s. Any replica can answer a poll. */
const POLL_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 15_000;

/** One failed request is not worth alarming a watcher. */
const MIN_LOST_FAILURE_COUNT = 2;

/** A link answers 410 when it expires, and 404 once its share has been deleted. */
const EXPIRED_STATUS_CODES = [404, 410];

export interface Snapshot {
  /** The last state received. Null before the first, and once the link has expired. */
  share: WatcherState | null;
  isExpired: boolean;
  /** Failed requests since the last answer. */
  failureCount: number;
  /** The server's clock minus this browser's. */
  clockOffsetMs: number;
}

export const INITIAL_SNAPSHOT: Snapshot = {
  share: null,
  isExpired: false,
  failureCount: 0,
  clockOffsetMs: 0,
};

export function isConnectionLost({ failureCount }: Snapshot): boolean {
  return failureCount >= MIN_LOST_FAILURE_COUNT;
}

/** It never rejects: a failure keeps the previous state and is counted. */
export async function fetchSnapshot(stateUrl: string, previous: Snapshot): Promise<Snapshot> {
  const failure = { ...previous, failureCount: previous.failureCount + 1 };
  const query = previous.share ? `?mapRevision=${previous.share.mapRevision}` : '';
  // Safari 15 lacks AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(stateUrl + query, { signal: controller.signal });
    // Parsed first, so that a proxy's HTML error page is a failure rather than an expired link.
    const body: unknown = await response.json();
    if (EXPIRED_STATUS_CODES.includes(response.status)) {
      return { ...INITIAL_SNAPSHOT, isExpired: true };
    }
    if (!response.ok) return failure;
    const share = { ...previous.share, ...(body as WatcherState) };
    return { ...INITIAL_SNAPSHOT, share, clockOffsetMs: Date.parse(share.serverTime) - Date.now() };
  } catch {
    return failure;
  } finally {
    clearTimeout(timer);
  }
}

/** Polls until the link expires, in a hidden tab too, where the title and the sound announce SOS. */
export async function pollShare(
  stateUrl: string,
  onSnapshot: (snapshot: Snapshot) => void,
): Promise<void> {
  let snapshot = INITIAL_SNAPSHOT;
  while (!snapshot.isExpired) {
    snapshot = await fetchSnapshot(stateUrl, snapshot);
    onSnapshot(snapshot);
    await delay(POLL_INTERVAL_MS);
  }
}
