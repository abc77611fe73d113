import { useCallback, useEffect, useRef, useState } from 'react';

import { ensurePermission } from '../permissions/ensurePermission';
import { useServices } from '../services';
import { getVoiceStore, stopSpeech } from './voice';

type DictationStatus = 'idle' | 'listening' | 'no_speech' | 'denied' | 'unsupported';

export interface Dictation {
  status: DictationStatus;
  partialTranscript: string;
  startListening: () => void;
  stopListening: () => void;
  resetStatus: () => void;
}

/** Hold to talk. Calls `onTranscript` after `stopListening`, unless nothing was said. */
export function useDictation(onTranscript: (transcript: string) => void): Dictation {
  const services = useServices();
  const voiceStore = getVoiceStore(services);
  const [status, setStatus] = useState<DictationStatus>('idle');
  const [partialTranscript, setPartialTranscript] = useState('');
  const isHeld = useRef(false);

  const stopListening = useCallback(() => {
    isHeld.current = false;
    if (voiceStore.getState().isListening) services.dictation.stopListening();
  }, [services, voiceStore]);
  useEffect(() => stopListening, [stopListening]);

  async function runDictation(): Promise<DictationStatus> {
    if ((await ensurePermission(services.dictation.permission)) !== 'granted') return 'denied';
    // The permission dialog ends the press.
    if (!isHeld.current) return 'no_speech';

    stopSpeech(services);
    services.haptics.playEffect('impact');
    setPartialTranscript('');
    setStatus('listening');
    voiceStore.setState({ isListening: true });
    const transcript = await services.dictation
      .transcribeSpeech(setPartialTranscript)
      .finally(() => voiceStore.setState({ isListening: false }));

    if (transcript.trim() === '') return 'no_speech';
    onTranscript(transcript);
    return 'idle';
  }

  function startListening(): void {
    if (voiceStore.getState().isListening) return;
    isHeld.current = true;
    runDictation().then(setStatus, (error: unknown) => {
      console.warn('Dictation failed', error);
      setStatus('unsupported');
    });
  }

  return {
    status,
    partialTranscript,
    startListening,
    stopListening,
    resetStatus: () => setStatus('idle'),
  };
}
