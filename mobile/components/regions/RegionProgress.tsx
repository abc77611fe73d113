import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RegionDisplay } from '../../lib/regions/useRegionDisplay';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TONE_COLORS } from '../ui/tone';
import { STATUS_APPEARANCES } from './statusAppearance';

/** The status line and progress bar of a region. Renders nothing for one that is ready. */
export function RegionProgress({
  status,
  statusText,
  progress,
}: RegionDisplay): ReactElement | null {
  if (statusText === null) return null;
  return (
    <View style={styles.container}>
      <Text
        variant="footnote"
        color={TONE_COLORS[STATUS_APPEARANCES[status].tone].foreground}
        isTabular
      >
        {statusText}
      </Text>
      {progress !== null && (
        <ProgressBar
          progress={progress}
          isPaused={status !== 'downloading'}
          accessibilityLabel="Download progress"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6 } });
