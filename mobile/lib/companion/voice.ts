import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { createStore, type StoreApi, useStore } from 'zustand';

import { getCheckInPhaseStore } from '../checkIn/checkInAlarm';
import { type Services, useServices } from '../services';
import { expandUnits } from './expandUnits';

/** An interrupted synthesizer may never report the end, which must not block narration for good. */
const UTTERANCE_TIMEOUT_MS = 2 * MS_PER_MINUTE;

interface VoiceState {
  utterance: { text: string; startedAtMs: number } | null;
  isListening: boolean;
}

/** Ask and narration share the speaker and the microphone. The check-in alarm preempts both. */
export const getVoiceStore = memoizeWeakly((services: Services): StoreApi<VoiceState> => {
  const store = createStore<VoiceState>(() => ({ utterance: null, isListening: false }));
  getCheckInPhaseStore(services).subscribe(() => {
    if (!isAlarmOn(services)) return;
    stopSpeech(services);
    if (store.getState().isListening) services.dictation.stopListening();
  });
  return store;
});

function isAlarmOn(services: Services): boolean {
  return getCheckInPhaseStore(services).getState().phase !== 'waiting';
}

export function isAudioBusy(services: Services): boolean {
  const { utterance, isListening } = getVoiceStore(services).getState();
  const isSpeaking =
    utterance !== null && services.clock.getNowMs() - utterance.startedAtMs < UTTERANCE_TIMEOUT_MS;
  return isSpeaking || isListening || isAlarmOn(services);
}

/** Resolves when the speech starts. It never rejects, because `text` is also on the screen. */
export async function speakText(services: Services, text: string): Promise<void> {
  const store = getVoiceStore(services);
  if (isAlarmOn(services) || store.getState().isListening) return;
  const utterance = { text, startedAtMs: services.clock.getNowMs() };

  function clearUtterance(): void {
    if (store.getState().utterance === utterance) store.setState({ utterance: null });
  }

  store.setState({ utterance });
  try {
    await services.speech.startSpeaking(expandUnits(text), clearUtterance);
  } catch (error) {
    console.warn('Speech synthesis failed', error);
    clearUtterance();
  }
}

export function stopSpeech(services: Services): void {
  services.speech.stopSpeaking();
  getVoiceStore(services).setState({ utterance: null });
}

export function useIsSpeaking(text: string): boolean {
  return useStore(getVoiceStore(useServices()), ({ utterance }) => utterance?.text === text);
}
