import type { Permission } from './permission';

export interface DictationService {
  /** The microphone. */
  permission: Permission;
  /**
   * Listens until `stopListening`, and resolves to the transcript, which is empty for silence.
   * Rejects where the phone cannot recognize speech on the device: audio is never uploaded.
   */
  transcribeSpeech(onPartialTranscript: (transcript: string) => void): Promise<string>;
  stopListening(): void;
}
