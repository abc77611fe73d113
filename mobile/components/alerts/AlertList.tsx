import { isSevere } from '@lodgepole/core/alerts/appearance';
import { FEED_DESCRIPTIONS } from '@lodgepole/core/alerts/feeds';
import { capitalize } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { AlertEntry } from '../../lib/alerts/alertEntries';
import { formatAlertAge, formatAlertStatus } from '../../lib/alerts/alertWording';
import { openAlert } from '../../lib/alerts/openedAlert';
import { useServices } from '../../lib/services';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { TONE_COLORS } from '../ui/tone';
import { HAZARD_ICONS, SEVERITY_TONES } from './alertAppearance';

const COLLAPSED_ROW_COUNT = 4;

interface AlertListProps {
  entries: AlertEntry[];
  nowMs: number;
}

export function AlertList({ entries, nowMs }: AlertListProps): ReactElement {
  const services = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = entries.filter(
    ({ alert }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || isSevere(alert),
  );

  function renderRow(entry: AlertEntry): ReactElement {
    const { id, feed, hazard, severity, headline } = entry.alert;
    const tone = SEVERITY_TONES[severity];
    return (
      <ListRow
        key={id}
        icon={HAZARD_ICONS[hazard]}
        tone={tone}
        title={headline}
        subtitle={`${entry.locationLabel} · ${formatAlertStatus(entry, nowMs)}`}
        onPress={() => openAlert(services, entry)}
      >
        <Text variant="caption" color="textMuted">
          <Text variant="caption" weight="semibold" color={TONE_COLORS[tone].foreground}>
            {capitalize(severity)}
          </Text>
          {` · ${FEED_DESCRIPTIONS[feed].shortName} · ${formatAlertAge(entry, nowMs)}`}
        </Text>
      </ListRow>
    );
  }

  return (
    <ListGroup>
      {visibleEntries.map(renderRow)}
      {visibleEntries.length < entries.length && (
        <TextButton
          label={`Show all ${entries.length} alerts`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
