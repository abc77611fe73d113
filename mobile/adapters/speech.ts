import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechService } from '../lib/platform/speech';

/** On Android, expo-speech cannot parse a region, and would speak in the phone's own language. */
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

export function createNativeSpeech(): SpeechService {
  let latestCallId = 0;

  return {
    async startSpeaking(text, onEnd) {
      const callId = ++latestCallId;
      // `Speech.speak` queues behind the current utterance.
      await Speech.stop();
      // iOS speaks through the app's audio session, which must mix with others to start in the
      // background. The synthesizer never deactivates it, so ducking would leave music quiet.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
      });
      // Another call can run during the awaits.
      if (callId !== latestCallId) return onEnd();
      Speech.speak(text, { language: LANGUAGE, onDone: onEnd, onStopped: onEnd, onError: onEnd });
    },

    stopSpeaking() {
      latestCallId++;
      void Speech.stop();
    },
  };
}
