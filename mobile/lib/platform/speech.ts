export interface SpeechService {
  /**
   * Replaces any current utterance, and plays with the screen off too. Resolves once `text` is
   * queued. Calls `onEnd` when it finishes, fails or is stopped.
   */
  startSpeaking(text: string, onEnd: () => void): Promise<void>;
  stopSpeaking(): void;
}
