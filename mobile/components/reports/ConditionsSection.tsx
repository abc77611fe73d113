import { REPORT_LIFETIME_DAYS } from '@lodgepole/core/api/reports';
import type { TrailDetail } from '@lodgepole/core/api/trails';
import { SPACING } from '@lodgepole/core/design/layout';
import { formatAge } from '@lodgepole/core/units/time';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../lib/network/connectivityStore';
import { summarizeConditions } from '../../lib/reports/reportEntries';
import { useReportEntries } from '../../lib/reports/useReportEntries';
import type { ReportUpload } from '../../lib/uploads/upload';
import { Chip } from '../ui/Chip';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';
import { CONDITION_TAGS } from './conditionTags';
import { ReportRow } from './ReportRow';
import { ReportSheet } from './ReportSheet';

const COLLAPSED_REPORT_COUNT = 3;

export function ConditionsSection({ trail }: { trail: TrailDetail }): ReactElement {
  const isOnline = useIsOnline();
  const entries = useReportEntries(trail);
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheet, setSheet] = useState<{ failedReport?: ReportUpload } | null>(null);
  const conditions = summarizeConditions(entries);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_REPORT_COUNT);

  return (
    <Section title="Conditions" action={{ label: 'Report condition', onPress: () => setSheet({}) }}>
      {conditions.length > 0 && (
        <View style={styles.chips}>
          {conditions.map(({ tag, ageMs }) => (
            <Chip
              key={tag}
              icon={CONDITION_TAGS[tag].icon}
              label={`${CONDITION_TAGS[tag].label} · ${formatAge(ageMs)}`}
            />
          ))}
        </View>
      )}
      <ListGroup>
        {entries.length === 0 && (
          <ListRow
            icon={isOnline ? 'chatbubble-ellipses-outline' : 'cloud-offline-outline'}
            tone="neutral"
            title={isOnline ? `No reports in ${REPORT_LIFETIME_DAYS} days` : 'No saved reports'}
            subtitle="Seen mud, snow or downed trees? Let the next hiker know."
          />
        )}
        {visibleEntries.map((entry) => (
          <ReportRow
            key={entry.id}
            entry={entry}
            onRetry={(failedReport) => setSheet({ failedReport })}
          />
        ))}
        {entries.length > COLLAPSED_REPORT_COUNT && (
          <TextButton
            label={isExpanded ? 'Show fewer' : `Show all ${entries.length} reports`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
      {sheet && (
        <ReportSheet
          trail={trail}
          failedReport={sheet.failedReport}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
