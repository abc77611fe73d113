import type { LandStretch } from '@lodgepole/core/api/land';
import { SPACING } from '@lodgepole/core/design/layout';
import { getStretchLengthM } from '@lodgepole/core/land/stretches';
import { listStretchWarnings } from '@lodgepole/core/land/stretchWarnings';
import { BOUNDARY_DISCLAIMER } from '@lodgepole/core/land/wording';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { summarizeAccess } from '../../lib/land/accessSummary';
import { useUnits } from '../../lib/settings/settingsStore';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { StretchRow } from './StretchRow';
import { OwnershipSwatch } from './Swatch';

const COLLAPSED_ROW_COUNT = 5;

/** The warnings for any line, and the distance on each owner's land from its start to its end. */
export function LandSummary({ stretches }: { stretches: LandStretch[] }): ReactElement {
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleStretches = isExpanded ? stretches : stretches.slice(0, COLLAPSED_ROW_COUNT);
  const warnings = listStretchWarnings(stretches, units);
  const accessSummary = summarizeAccess(stretches);
  return (
    <View style={styles.summary}>
      {warnings.map(({ kind, headline, detail }) => (
        <Notice
          key={kind}
          tone={kind === 'no_record' ? 'warning' : 'error'}
          title={headline}
          message={detail}
        />
      ))}
      {warnings.length === 0 && <Notice tone={accessSummary.tone} title={accessSummary.text} />}
      <Card>
        <View style={styles.bar}>
          {stretches.map((stretch) => (
            <OwnershipSwatch
              key={stretch.startM}
              ownership={stretch}
              style={[styles.barSegment, { flexGrow: getStretchLengthM(stretch) }]}
            />
          ))}
        </View>
        {visibleStretches.map((stretch) => (
          <StretchRow key={stretch.startM} stretch={stretch} />
        ))}
        {stretches.length > COLLAPSED_ROW_COUNT && (
          <TextButton
            label={isExpanded ? 'Show fewer' : `Show all ${stretches.length} stretches`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <Text variant="caption" color="textMuted">
          {BOUNDARY_DISCLAIMER}. Posted signs apply.
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  bar: { flexDirection: 'row', gap: 1, overflow: 'hidden' },
  barSegment: { width: 0, borderRadius: 3 },
});
