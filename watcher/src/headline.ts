import type { WatcherState } from '@lodgepole/core/api/watcher';

import { formatTime } from './formatTime';
import { isConnectionLost, type Snapshot } from './polling';

export interface Headline {
  tone: 'live' | 'neutral' | 'warning' | 'overdue' | 'sos';
  /** A word or two, for the badge and the tab's title. */
  label: string;
  title: string;
  message: string;
}

const LOADING: Headline = {
  tone: 'neutral',
  label: 'Loading',
  title: 'Finding this hike',
  message: 'This takes a moment.',
};

const EXPIRED: Headline = {
  tone: 'neutral',
  label: 'Expired',
  title: 'This link has expired',
  message:
    'A link stops working 24 hours after sharing ends, and its locations are deleted. If you just got it, check that you opened the whole link, or ask for a new one.',
};

const CONNECTION_LOST: Headline = {
  tone: 'neutral',
  label: 'Reconnecting',
  title: 'Your connection is lost',
  message: 'This is about your device or our service, not the hiker. We keep trying.',
};

function describeEnd({ end }: WatcherState, endTime: string): Headline {
  const wasStopped = end?.reason === 'stopped';
  return {
    tone: wasStopped ? 'neutral' : 'warning',
    label: 'Ended',
    title: 'Sharing has ended',
    message: wasStopped
      ? `The hiker stopped sharing at ${endTime}.`
      : 'The hiker didn’t stop it: their phone sent nothing for 7 days. If you haven’t heard from them, call your local emergency number.',
  };
}

function describeShare(share: WatcherState, nowMs: number): Headline {
  const toText = (time?: string | null): string => (time ? formatTime(time, nowMs) : '');
  const sosTime = toText(share.sos?.changedAt);
  const isMissedCheckIn = share.sos?.cause === 'check_in';
  const headlines: Record<WatcherState['phase'], Headline> = {
    waiting: {
      tone: 'neutral',
      label: 'Waiting',
      title: 'Waiting for the first location',
      message: 'Sharing has started. The hiker appears here once their phone finds its position.',
    },
    live: {
      tone: 'live',
      label: 'Live',
      title: 'Sharing their location',
      message: 'Their location updates about once a minute while they have signal.',
    },
    paused: {
      tone: 'neutral',
      label: 'Paused',
      title: 'Hike paused',
      message: 'The hiker paused their recording, usually to rest or camp. They’re still sharing.',
    },
    no_gps: {
      tone: 'warning',
      label: 'No GPS',
      title: `No new location since ${toText(share.lastFixAt)}`,
      message:
        'Their phone is in touch but can’t find its position. Gaps are normal in canyons and thick forest.',
    },
    stale: {
      tone: 'warning',
      label: 'No contact',
      title: `No contact since ${toText(share.lastContactAt)}`,
      message:
        'Gaps are normal: many trails have no signal for hours. The track fills in when their phone reconnects.',
    },
    overdue: {
      tone: 'overdue',
      label: 'Overdue',
      title: `Overdue since ${toText(share.expectedReturnAt)}`,
      message: 'The hiker planned to be back by now, and hasn’t stopped sharing.',
    },
    sos: {
      tone: 'sos',
      label: 'SOS',
      title: isMissedCheckIn ? 'SOS: missed check-in' : 'SOS: this hiker needs help',
      message: isMissedCheckIn
        ? `They stopped moving and didn’t answer their phone’s alarm at ${sosTime}.`
        : `They raised SOS at ${sosTime}.`,
    },
    sos_canceled: {
      tone: 'live',
      label: 'Live',
      title: 'SOS canceled',
      message: `The hiker canceled their SOS at ${sosTime} and is still sharing. If you already called for help, tell the dispatcher.`,
    },
    ended: describeEnd(share, toText(share.end?.endedAt)),
  };
  return headlines[share.phase];
}

export function isUrgent(share: WatcherState | null): boolean {
  return share?.phase === 'sos' || share?.phase === 'overdue';
}

/** A lost connection never hides SOS or Overdue, and never leaves "Live" standing. */
export function getHeadline(snapshot: Snapshot, nowMs: number): Headline {
  const { share } = snapshot;
  if (snapshot.isExpired) return EXPIRED;
  if (isConnectionLost(snapshot) && !isUrgent(share) && !share?.end) return CONNECTION_LOST;
  return share ? describeShare(share, nowMs) : LOADING;
}

/** Facts that still matter under a more urgent headline. */
export function listNotes(snapshot: Snapshot, nowMs: number): string[] {
  const { share } = snapshot;
  if (!share) return [];
  const { phase, sos } = share;
  const notes: string[] = [];
  if (isConnectionLost(snapshot)) {
    notes.push(`This page is offline. It last updated at ${formatTime(share.serverTime, nowMs)}.`);
  }
  if (share.isSilent && phase !== 'stale') {
    notes.push(`No contact since ${formatTime(share.lastContactAt, nowMs)}. They may have moved.`);
  }
  if (sos?.isActive && phase === 'ended') notes.push('SOS was still on when sharing ended.');
  if (sos && !sos.isActive && phase !== 'sos_canceled') {
    notes.push(`The hiker canceled an SOS at ${formatTime(sos.changedAt, nowMs)}.`);
  }
  if (share.isPaused && phase !== 'paused') notes.push('Their hike was paused at last contact.');
  return notes;
}
