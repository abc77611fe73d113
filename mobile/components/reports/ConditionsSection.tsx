import { REPORT_LIFETIME_DAYS } from '@lodgepole/core/api/reports';
import type { TrailDetail } from '@lodgepole/core/api/trails';
import { SPACING } from '@lodgepole/core/design/layout';
import { formatAge, MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowMs } from '../../lib/clock/useNowMs';
import { listReportEntries, summarizeConditions } from '../../lib/reports/reportEntries';
import type { ReportUpload } from '../../lib/uploads/upload';
import { useTrailUploads } from '../../lib/uploads/uploadStore';
import { Chip } from '../ui/Chip';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';
import { CONDITION_TAGS } from './conditionTags';
import { ReportRow } from './ReportRow';
import { ReportSheet } from './ReportSheet';

const COLLAPSED_REPORT_COUNT = 3;
const MAX_FRESH_AGE_MS = 30 * MS_PER_MINUTE;

/** Returns null while the reports of `trail` are current. */
function describeStaleness({ servedAt }: TrailDetail, nowMs: number): string | null {
  if (servedAt === undefined) return 'From your saved region';
  const ageMs = nowMs - Date.parse(servedAt);
  return ageMs > MAX_FRESH_AGE_MS ? `Updated ${formatAge(ageMs)}` : null;
}

export function ConditionsSection({ trail }: { trail: TrailDetail }): ReactElement {
  const nowMs = useNowMs(MS_PER_MINUTE);
  const uploads = useTrailUploads(trail.id).filter((upload) => upload.kind === 'report');
  const entries = listReportEntries(trail.reports, uploads, nowMs);
  const staleness = describeStaleness(trail, nowMs);
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheet, setSheet] = useState<{ failedReport?: ReportUpload } | null>(null);
  // A summary of one report would only repeat it.
  const conditions = entries.length > 1 ? summarizeConditions(entries) : [];
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_REPORT_COUNT);

  return (
    <Section title="Conditions" action={{ label: 'Report condition', onPress: () => setSheet({}) }}>
      {staleness !== null && (
        <Notice
          tone="neutral"
          icon="time-outline"
          title={staleness}
          message="There may be newer reports."
        />
      )}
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
            icon="chatbubble-ellipses-outline"
            tone="neutral"
            title={
              staleness === null ? `No reports in ${REPORT_LIFETIME_DAYS} days` : 'No saved reports'
            }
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
