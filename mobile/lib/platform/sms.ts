export interface TextMessage {
  phones: string[];
  body: string;
}

export interface SmsService {
  /**
   * Opens the phone's own composer, and resolves when it closes. Android never reports a cancel.
   * Rejects where the phone cannot send texts.
   */
  composeMessage(message: TextMessage): Promise<{ isCanceled: boolean }>;
}
