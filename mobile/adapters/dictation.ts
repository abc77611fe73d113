import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { DictationService } from '../lib/platform/dictation';
import { createPermission } from './permission';

const LOCALE = 'en-US';

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: LOCALE,
  requiresOnDeviceRecognition: true,
  interimResults: true,
  continuous: true,
  addsPunctuation: true,
  // The library's default mode, `measurement`, would lower the volume of the spoken answer.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
};

/** Android reports `client` for a stop before any speech. */
const SILENCE_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = [
  'no-speech',
  'speech-timeout',
  'client',
];

/** Below Android 13, the library only prefers the on-device recognizer. */
const MIN_ANDROID_API_LEVEL = 33;

function canRecognizeOnDevice(): boolean {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  return recognizer.supportsOnDeviceRecognition();
}

function requestAndroidLanguagePack(): void {
  recognizer
    .androidTriggerOfflineModelDownload({ locale: LOCALE })
    .catch((error: unknown) =>
      console.warn(`Download of the ${LOCALE} language pack failed`, error),
    );
}

function transcribeSpeech(onPartialTranscript: (transcript: string) => void): Promise<string> {
  // Without this check, both platforms fall back to a network recognizer.
  if (!canRecognizeOnDevice()) {
    return Promise.reject(new Error('On-device speech recognition is not supported'));
  }

  return new Promise((resolve, reject) => {
    // In continuous mode, each result covers only the speech since the last final result.
    let finalTranscript = '';
    let transcript = '';
    const subscriptions = [
      recognizer.addListener('result', ({ results, isFinal }) => {
        const segment = results[0]?.transcript.trim();
        if (!segment) return;
        transcript = `${finalTranscript} ${segment}`.trim();
        if (isFinal) finalTranscript = transcript;
        onPartialTranscript(transcript);
      }),
      recognizer.addListener('error', ({ error, message }) => {
        if (SILENCE_ERROR_CODES.includes(error)) return;
        if (error === 'language-not-supported' && Platform.OS === 'android')
          requestAndroidLanguagePack();
        reject(new Error(`Speech recognition failed with ${error}: ${message}`));
      }),
      // `end` also follows an error.
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        resolve(transcript);
      }),
    ];
    recognizer.start(RECOGNITION_OPTIONS);
  });
}

export const nativeDictation: DictationService = {
  // On-device recognition does not need iOS's separate speech recognition permission.
  permission: createPermission(
    () => recognizer.getMicrophonePermissionsAsync(),
    () => recognizer.requestMicrophonePermissionsAsync(),
  ),
  transcribeSpeech,
  stopListening: () => recognizer.stop(),
};
