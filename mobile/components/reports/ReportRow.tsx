import { SPACING } from '@lodgepole/core/design/layout';
import { formatAge } from '@lodgepole/core/units/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportEntry } from '../../lib/reports/reportEntries';
import type { ReportUpload } from '../../lib/uploads/upload';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { CONDITION_TAGS } from './conditionTags';
import { SyncBadge } from './SyncBadge';
import { SyncExplanation } from './SyncExplanation';

interface ReportRowProps {
  entry: ReportEntry;
  onRetry: (failedReport: ReportUpload) => void;
}

export function ReportRow({ entry, onRetry }: ReportRowProps): ReactElement {
  const { tags, note, ageMs, upload } = entry;
  const mainTag = tags.includes('closed') ? 'closed' : tags[0];
  return (
    <View testID="condition-report" style={styles.row}>
      {mainTag && (
        <IconTile
          icon={CONDITION_TAGS[mainTag].icon}
          tone={mainTag === 'closed' ? 'error' : 'accent'}
        />
      )}
      <View style={styles.body}>
        <View style={styles.header}>
          <View style={styles.title}>
            <Text variant="bodySmall" weight="semibold">
              {tags.map((tag) => CONDITION_TAGS[tag].label).join(' · ')}
            </Text>
            <Text variant="caption" color="textMuted">
              {upload ? 'You' : 'A hiker'} · {formatAge(ageMs)}
            </Text>
          </View>
          {upload && <SyncBadge syncState={upload.syncState} />}
        </View>
        {note !== '' && (
          <Text variant="bodySmall" color="textSecondary">
            {note}
          </Text>
        )}
        {upload && <SyncExplanation upload={upload} onRetry={() => onRetry(upload)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.sm,
  },
  // Below this basis the badge wraps onto its own line.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
