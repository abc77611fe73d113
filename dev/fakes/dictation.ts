import type { DictationService } from '@lodgepole/mobile/lib/platform/dictation';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeDictation extends DictationService {
  permission: FakePermission;
  /** `transcript` is what the recognizer returns. */
  store: StoreApi<{ isSupported: boolean; transcript: string }>;
}

export function createFakeDictation(): FakeDictation {
  const store = createStore(() => ({ isSupported: true, transcript: 'Whose land am I on?' }));
  let resolveTranscript = noop;

  return {
    store,
    permission: createFakePermission(),
    stopListening: () => resolveTranscript(),
    async transcribeSpeech(onPartialTranscript) {
      const { isSupported, transcript } = store.getState();
      if (!isSupported) throw new Error('On-device speech recognition is not supported');
      onPartialTranscript(transcript);
      return new Promise((resolve) => {
        resolveTranscript = () => resolve(transcript);
      });
    },
  };
}
