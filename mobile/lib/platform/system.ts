import type { ColorScheme } from '@lodgepole/core/design/colors';

export interface SystemService {
  appVersion: string;
  createUuid(): string;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openAppSettings(): Promise<void>;
  /** Opens the page of the phone-wide location switch. iOS allows only this app's page. */
  openLocationSettings(): Promise<void>;
  /** Applies to what the OS draws: the keyboard, dialogs, share sheets and the navigation bar. */
  setAppearance(appearance: ColorScheme | 'system'): void;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscriber. */
  watchForeground(listener: () => void): () => void;
  /** Calls `listener` each time the on-screen keyboard opens or closes. Returns the unsubscriber. */
  watchKeyboard(listener: (isVisible: boolean) => void): () => void;
}
