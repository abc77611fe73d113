import { FEED_DESCRIPTIONS } from '@lodgepole/core/alerts/feeds';
import {
  type Alert,
  type AlertsResponse,
  type FeedId,
  feedIdSchema,
} from '@lodgepole/core/api/alerts';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';

/** How often a screen reevaluates ages and expiry. */
export const AGE_REFRESH_INTERVAL_MS = 30 * MS_PER_SECOND;

export interface AlertSnapshot extends AlertsResponse {
  /** By the phone's clock. */
  receivedAtMs: number;
}

export interface ReceivedAlert {
  alert: Alert;
  snapshot: AlertSnapshot;
}

export interface CheckFailure {
  feedIds: FeedId[];
  /** The age of the oldest data of those feeds, or null where there is none. */
  ageMs: number | null;
}

/** A change of the phone's clock, in either direction, can only make a snapshot older. */
export function getSnapshotAgeMs({ receivedAtMs }: AlertSnapshot, nowMs: number): number {
  return Math.abs(nowMs - receivedAtMs);
}

export function getServerNowMs(snapshot: AlertSnapshot, nowMs: number): number {
  return Date.parse(snapshot.serverTime) + getSnapshotAgeMs(snapshot, nowMs);
}

/** Infinity for a feed that has never succeeded. */
export function getFeedAgeMs(
  snapshot: AlertSnapshot | undefined,
  feedId: FeedId,
  nowMs: number,
): number {
  const succeededAt = snapshot?.feeds.find(({ id }) => id === feedId)?.succeededAt;
  if (!snapshot || !succeededAt) return Infinity;
  return getServerNowMs(snapshot, nowMs) - Date.parse(succeededAt);
}

export function isExpired({ alert, snapshot }: ReceivedAlert, nowMs: number): boolean {
  return alert.expires !== null && Date.parse(alert.expires) <= getServerNowMs(snapshot, nowMs);
}

export function listActiveAlerts(
  snapshot: AlertSnapshot | undefined,
  nowMs: number,
): ReceivedAlert[] {
  if (!snapshot) return [];
  return snapshot.alerts
    .map((alert) => ({ alert, snapshot }))
    .filter((received) => !isExpired(received, nowMs));
}

/** Returns null only when every snapshot exists and has current data from each of `feedIds`. */
export function findCheckFailure(
  snapshots: (AlertSnapshot | undefined)[],
  nowMs: number,
  feedIds: FeedId[] = feedIdSchema.options,
): CheckFailure | null {
  const staleFeeds = feedIds
    .map((id) => ({
      id,
      ageMs: Math.max(...snapshots.map((snapshot) => getFeedAgeMs(snapshot, id, nowMs))),
    }))
    .filter(({ id, ageMs }) => ageMs > FEED_DESCRIPTIONS[id].maxAgeMs);
  if (staleFeeds.length === 0) return null;
  const maxAgeMs = Math.max(...staleFeeds.map(({ ageMs }) => ageMs));
  return {
    feedIds: staleFeeds.map(({ id }) => id),
    ageMs: Number.isFinite(maxAgeMs) ? maxAgeMs : null,
  };
}
