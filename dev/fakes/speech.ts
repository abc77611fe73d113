import { startTimeout } from '@lodgepole/mobile/lib/clock/timeout';
import type { Clock } from '@lodgepole/mobile/lib/platform/clock';
import type { SpeechService } from '@lodgepole/mobile/lib/platform/speech';
import { createStore, type StoreApi } from 'zustand';

interface SpeechState {
  currentText: string | null;
  spokenTexts: string[];
}

export interface FakeSpeech extends SpeechService {
  store: StoreApi<SpeechState>;
}

/** About 170 words a minute. */
const MS_PER_CHARACTER = 60;

/** An utterance lasts as long on `clock` as it would take to say. */
export function createFakeSpeech(clock: Clock): FakeSpeech {
  const store = createStore<SpeechState>(() => ({ currentText: null, spokenTexts: [] }));
  let utterance: { onEnd: () => void; cancelTimeout: () => void } | null = null;

  function stopSpeaking(): void {
    utterance?.cancelTimeout();
    utterance?.onEnd();
    utterance = null;
    store.setState({ currentText: null });
  }

  return {
    store,
    stopSpeaking,
    async startSpeaking(text, onEnd) {
      stopSpeaking();
      utterance = {
        onEnd,
        cancelTimeout: startTimeout(clock, text.length * MS_PER_CHARACTER, stopSpeaking),
      };
      store.setState(({ spokenTexts }) => ({
        currentText: text,
        spokenTexts: [...spokenTexts, text],
      }));
    },
  };
}
