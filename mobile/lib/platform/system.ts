export interface SystemService {
  appVersion: string;
  createUuid(): string;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openAppSettings(): Promise<void>;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscriber. */
  watchForeground(listener: () => void): () => void;
}
