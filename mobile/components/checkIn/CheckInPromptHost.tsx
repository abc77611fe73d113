import { noop } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useCheckInPhase } from '../../lib/checkIn/checkInAlarm';
import { useRecording } from '../../lib/recording/recordingStore';
import { CheckInPrompt } from './CheckInPrompt';

/** Covers any screen or open sheet with the prompt. Android's back button does not answer it. */
export function CheckInPromptHost(): ReactElement | null {
  const isDue = useCheckInPhase() !== 'waiting';
  const checkIn = useRecording((state) => (isDue ? state.checkIn : null));

  useEffect(() => {
    if (isDue) Keyboard.dismiss();
  }, [isDue]);

  if (!checkIn) return null;
  const prompt = <CheckInPrompt checkIn={checkIn} />;
  // iOS refuses to present a Modal while a sheet's Modal is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{prompt}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Safety check-in alarm"
      onRequestClose={noop}
    >
      {prompt}
    </Modal>
  );
}
