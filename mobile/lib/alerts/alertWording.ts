import { FEED_DESCRIPTIONS } from '@lodgepole/core/alerts/feeds';
import { type FeedId, feedIdSchema } from '@lodgepole/core/api/alerts';
import { formatAge } from '@lodgepole/core/units/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { type CheckFailure, getServerNowMs, type ReceivedAlert } from './snapshot';

/** Beyond it, the name of a weekday is ambiguous. */
const MAX_WEEKDAY_OFFSET = 6;

export const ISSUE_VERBS: Record<FeedId, string> = {
  nws: 'Issued',
  wfigs: 'Mapped',
  hms: 'Seen',
  airnow: 'Measured',
};

/** `8 PM`, `Sun 8:30 AM` or `Jul 30`, in the phone's time zone. */
function formatUpcomingTime(time: string, nowMs: number): string {
  const dayOffset = differenceInCalendarDays(time, nowMs);
  if (Math.abs(dayOffset) > MAX_WEEKDAY_OFFSET) return format(time, 'MMM d');
  return format(time, dayOffset === 0 ? 'h:mm a' : 'EEE h:mm a').replace(':00', '');
}

/** The one fact that matters most: `Until 8 PM`, `35% contained` or `AQI 128`. */
export function formatAlertStatus({ alert, snapshot }: ReceivedAlert, nowMs: number): string {
  const { feed, fire, aqi, startsAt, expires } = alert;
  if (fire)
    return fire.containedPercent === null
      ? 'Containment unknown'
      : `${fire.containedPercent}% contained`;
  if (feed === 'hms') return 'Seen by satellite';
  if (feed === 'airnow') return aqi === undefined ? 'Preliminary' : `AQI ${aqi}`;
  const serverNowMs = getServerNowMs(snapshot, nowMs);
  if (startsAt && Date.parse(startsAt) > serverNowMs)
    return `Starts ${formatUpcomingTime(startsAt, serverNowMs)}`;
  return `Until ${expires ? formatUpcomingTime(expires, serverNowMs) : 'further notice'}`;
}

export function formatAlertAge({ alert, snapshot }: ReceivedAlert, nowMs: number): string {
  return formatAge(getServerNowMs(snapshot, nowMs) - Date.parse(alert.issuedAt));
}

/** `NWS · Issued 2 h ago`. */
export function formatSourceAndAge(received: ReceivedAlert, nowMs: number): string {
  const { feed } = received.alert;
  return `${FEED_DESCRIPTIONS[feed].shortName} · ${ISSUE_VERBS[feed]} ${formatAlertAge(received, nowMs)}`;
}

export function formatFailureTitle({ feedIds }: CheckFailure): string {
  if (feedIds.length === feedIdSchema.options.length) return 'Couldn’t check for alerts';
  const subjects = feedIds.map((id) => FEED_DESCRIPTIONS[id].subject).join(', ');
  return `Couldn’t check ${subjects.replace(/, ([^,]+)$/, ' or $1')}`;
}

export function formatFailureMessage({ ageMs }: CheckFailure): string {
  return ageMs === null
    ? 'Some alerts may be missing.'
    : `Last checked ${formatAge(ageMs)}. Things may have changed.`;
}

interface Paragraph {
  label: string | undefined;
  body: string;
}

/** `* WIND...` in NWS text, or `Size: ` in the text of the other feeds. */
const PARAGRAPH_LABEL = /^(?:\* ([A-Z][A-Za-z /]{1,30})\.\.\.|([A-Z][a-z ]{1,20}): )/;

/** NWS wraps its text at a fixed width. Lines are joined, except where they start a list item. */
export function splitParagraphs(text: string): Paragraph[] {
  return text.split(/\n\s*\n/).map((paragraph) => {
    const match = PARAGRAPH_LABEL.exec(paragraph);
    return {
      label: match?.[1] ?? match?.[2],
      body: paragraph
        .replace(PARAGRAPH_LABEL, '')
        .replace(/\n(?![-*] )/g, ' ')
        .trim(),
    };
  });
}
