import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { formatDistance } from '@lodgepole/core/units/length';
import { formatStopwatch } from '@lodgepole/core/units/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLiveTrack } from '../../lib/recording/liveTrack';
import { useIsRecording } from '../../lib/recording/recordingStore';
import { useElapsedTimeS } from '../../lib/recording/useElapsedTimeS';
import { useWarnings } from '../../lib/recording/useWarnings';
import { WARNING_TEXTS } from '../../lib/recording/warningText';
import { useUnits } from '../../lib/settings/settingsStore';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CompactTextScale } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';
import { RecordingStatus } from './RecordingStatus';

/** Sits above the tabs during a hike, and leads back to the Recorder. */
export function RecordingBar(): ReactElement | null {
  if (!useIsRecording()) return null;
  return (
    <CompactTextScale>
      <ActiveBar />
    </CompactTextScale>
  );
}

function ActiveBar(): ReactElement {
  const styles = useStyles();
  const distanceM = useLiveTrack(({ filter }) => filter.distanceM);
  const figures = `${formatDistance(distanceM, useUnits())}  ·  ${formatStopwatch(useElapsedTimeS())}`;
  const [warningKind] = useWarnings();
  return (
    <Touchable
      accessibilityHint="Opens the recorder"
      onPress={() => router.navigate('/recorder')}
      style={styles.bar}
    >
      <View style={styles.text}>
        <View style={styles.summary}>
          <RecordingStatus />
          <Text variant="sectionTitle" isTabular>
            {figures}
          </Text>
        </View>
        {warningKind && (
          <Text variant="footnote" weight="semibold" color="errorText">
            {WARNING_TEXTS[warningKind].title}
          </Text>
        )}
      </View>
      <Icon name="chevron-up" color="accentText" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
