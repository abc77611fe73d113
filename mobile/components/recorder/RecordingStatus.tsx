import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecording } from '../../lib/recording/recordingStore';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function RecordingStatus(): ReactElement {
  const isPaused = useRecording(({ pause }) => pause !== null);
  const color = isPaused ? 'warningText' : 'accentText';
  return (
    <View style={styles.status}>
      <Icon name={isPaused ? 'pause' : 'ellipse'} size={12} color={color} />
      <Text variant="overline" color={color}>
        {isPaused ? 'Paused' : 'Recording'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
