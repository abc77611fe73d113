import type { LandPointResponse } from '@lodgepole/core/api/land';
import { SPACING } from '@lodgepole/core/design/layout';
import { getAgency } from '@lodgepole/core/land/agencies';
import { listGuidance } from '@lodgepole/core/land/guidance';
import { getDesignationTitle, getManagerName } from '@lodgepole/core/land/wording';
import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { Text } from '../ui/Text';

function FactRow({ label, values }: { label: string; values: string[] }): ReactElement | null {
  const styles = useStyles();
  if (values.length === 0) return null;
  return (
    <View accessible style={styles.factRow}>
      <Text variant="bodySmall" color="textMuted" style={styles.factLabel}>
        {label}
      </Text>
      <Text variant="bodySmall" weight="medium" style={styles.factValue}>
        {values.join('\n')}
      </Text>
    </View>
  );
}

function GuidanceList({ lines }: { lines: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="bodySmall" weight="semibold" role="heading">
        Good to know
      </Text>
      {lines.map((line) => (
        <View key={line} style={styles.guidanceRow}>
          <Text variant="bodySmall" color="accentText" aria-hidden>
            •
          </Text>
          <Text variant="bodySmall" color="textSecondary" style={styles.guidanceText}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The owner, manager and designations of a point, and general guidance for its kind of land. */
export function LandFacts({
  land: { parcel, designations },
}: {
  land: LandPointResponse;
}): ReactElement | null {
  const styles = useStyles();
  if (!parcel && designations.length === 0) return null;
  const ownerName = parcel && getAgency(parcel.owner).name;
  const managerName = parcel && getManagerName(parcel);
  return (
    <>
      <View style={styles.group}>
        <FactRow label="Owner" values={compact([ownerName])} />
        {managerName !== ownerName && <FactRow label="Manager" values={compact([managerName])} />}
        <FactRow label="Within" values={uniq(designations.map(getDesignationTitle))} />
        {designations.length > 0 && parcel?.access !== 'public' && (
          <Text variant="footnote" color="textMuted">
            Being within a designated area does not make land open to the public.
          </Text>
        )}
      </View>
      {parcel && <GuidanceList lines={listGuidance(parcel, designations)} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: {
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  factRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  factLabel: { minWidth: 68 },
  // Below this basis the value wraps onto its own line.
  factValue: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  guidanceRow: { flexDirection: 'row', gap: SPACING.sm },
  guidanceText: { flex: 1 },
}));
