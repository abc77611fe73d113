import type { FeedId } from '@lodgepole/core/api/alerts';
import { formatAge } from '@lodgepole/core/units/time';
import { format } from 'date-fns/format';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ISSUE_VERBS } from '../../lib/alerts/alertWording';
import { getFeedAgeMs, type ReceivedAlert } from '../../lib/alerts/snapshot';
import { Text } from '../ui/Text';

const FEED_CAVEATS: Record<FeedId, string> = {
  nws: 'Official instructions come before our general advice.',
  wfigs: 'The fire may have spread since.',
  hms: 'Satellites can’t see smoke at night or under clouds.',
  airnow: 'AirNow readings are preliminary, and the area is approximate.',
};

interface AlertSourceProps {
  received: ReceivedAlert;
  nowMs: number;
}

export function AlertSource({
  received: { alert, snapshot },
  nowMs,
}: AlertSourceProps): ReactElement {
  const { feed, fire, issuer, issuedAt, startsAt } = alert;
  const feedAgeMs = getFeedAgeMs(snapshot, feed, nowMs);
  const sentences = compact([
    fire && startsAt && `Discovered ${format(startsAt, 'MMM d')}.`,
    `${ISSUE_VERBS[feed]} ${format(issuedAt, "MMM d 'at' p")}.`,
    FEED_CAVEATS[feed],
    `Source: ${issuer}.`,
    Number.isFinite(feedAgeMs) && `Checked ${formatAge(feedAgeMs)}.`,
  ]);
  return (
    <Text variant="footnote" color="textMuted">
      {sentences.join(' ')}
    </Text>
  );
}
