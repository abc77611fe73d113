import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import alarmSound from '../assets/sounds/check_in_alarm.wav';
import type { AudioService } from '../lib/platform/audio';

/** Alternating wait and vibration durations. */
export const ALARM_VIBRATION_PATTERN_MS = [0, 800, 400, 800, 400, 800, 400];

export function createNativeAudio(): AudioService {
  let alarmPlayer: AudioPlayer | null = null;
  let isAlarmOn = false;

  return {
    async startAlarm() {
      isAlarmOn = true;
      Vibration.vibrate(ALARM_VIBRATION_PATTERN_MS, true);
      // iOS lets an app in the background activate only an audio session that mixes with others.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      // `stopAlarm` can run during the await.
      if (!isAlarmOn) return;
      alarmPlayer ??= createAudioPlayer(alarmSound);
      alarmPlayer.loop = true;
      alarmPlayer.play();
    },

    stopAlarm() {
      isAlarmOn = false;
      Vibration.cancel();
      alarmPlayer?.pause();
    },
  };
}
