import { SPACING } from '@lodgepole/core/design/layout';
import { findNextSunEvent } from '@lodgepole/core/following/daylight';
import { MS_PER_HOUR, MS_PER_SECOND, toDurationQuantity } from '@lodgepole/core/units/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useNowMs } from '../../lib/clock/useNowMs';
import { useUserLocation } from '../../lib/location/useUserLocation';
import { goBack } from '../../lib/navigation/goBack';
import { getGuidance } from '../../lib/recording/guidance';
import { useRecording } from '../../lib/recording/recordingStore';
import { useUnits } from '../../lib/settings/settingsStore';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { FloatingCard } from './FloatingCard';

const DAYLIGHT_REFRESH_INTERVAL_MS = 10 * MS_PER_SECOND;

export function GuidanceCard(): ReactElement {
  const units = useUnits();
  const { title, detail } = useRecording(useShallow((state) => getGuidance(state, units)));
  return (
    <FloatingCard style={styles.card}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        accessibilityLabel="Back, and keep recording"
        onPress={goBack}
      />
      <View style={styles.columns}>
        <View style={styles.guidance}>
          <Text variant="cardTitle" role="heading" isTabular>
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        </View>
        <Daylight />
      </View>
    </FloatingCard>
  );
}

function Daylight(): ReactElement | null {
  const fix = useUserLocation();
  const nowMs = useNowMs(DAYLIGHT_REFRESH_INTERVAL_MS);
  const sunEvent = fix && findNextSunEvent(fix, nowMs);
  if (!sunEvent) return null;

  const remainingMs = sunEvent.timeMs - nowMs;
  const { value, unit } = toDurationQuantity(remainingMs / MS_PER_SECOND);
  const isSunset = sunEvent.kind === 'sunset';
  const isSunsetNear = isSunset && remainingMs < MS_PER_HOUR;
  return (
    <View accessible>
      <Text
        variant="bodySmall"
        weight="semibold"
        color={isSunsetNear ? 'errorText' : 'text'}
        align="right"
      >
        {value} {unit}
      </Text>
      <Text variant="caption" color="textMuted" align="right">
        {isSunset ? 'of daylight' : 'until sunrise'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 10,
    paddingLeft: 2,
    paddingRight: SPACING.md,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  // Below this basis, as at large text sizes, the daylight wraps onto its own line.
  guidance: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
