import type { FakeSpeech } from '../fakes/speech';

/** Plays the fake's utterances with the browser's voice, where it has one. */
export function playSpeechInBrowser({ store }: FakeSpeech): void {
  store.subscribe(({ currentText }) => {
    speechSynthesis.cancel();
    if (currentText !== null) speechSynthesis.speak(new SpeechSynthesisUtterance(currentText));
  });
}
