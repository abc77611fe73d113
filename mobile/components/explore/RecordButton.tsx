import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useIsRecording } from '../../lib/recording/recordingStore';
import { useStartHike } from '../../lib/recording/useStartHike';
import { Button } from '../ui/Button';
import { CompactTextScale } from '../ui/textScale';

/** The button stops following here, so that the fully open sheet covers it. */
const MIN_SHEET_TOP = 200;

/** The height that the button and its margin take above the sheet. */
export const RECORD_BUTTON_CLEARANCE = 64;

interface RecordButtonProps {
  /** The distance from the top of the screen to the sheet that the button floats above. */
  sheetTop: SharedValue<number>;
}

/** Renders nothing during a recording, when the bar above the tabs leads to the Recorder. */
export function RecordButton({ sheetTop }: RecordButtonProps): ReactElement | null {
  const startHike = useStartHike();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), MIN_SHEET_TOP) }],
  }));
  if (useIsRecording()) return null;
  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <CompactTextScale>
        <Button
          label="Record"
          icon="radio-button-on"
          onPress={() => startHike()}
          style={styles.button}
        />
      </CompactTextScale>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', bottom: '100%', right: SCREEN_MARGIN, marginBottom: SPACING.md },
  button: { paddingHorizontal: 20, borderRadius: RADIUS.pill, boxShadow: FLOATING_SHADOW },
});
