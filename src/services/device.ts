import type { Timestamp } from '../domain/time';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Timestamp;
}

/** A vertical fold, in points from the left edge of the window. */
export interface Fold {
  left: number;
  width: number;
}

export interface Device {
  appVersion: string;
  /** A BCP 47 tag for date and clock formats. */
  getLocale(): string;
  uses24HourClock(): boolean;
  getFontScale(): number;
  /** Calls `listener` with the current fold, then on each change. Null means no open fold. */
  subscribeToFold(listener: (fold: Fold | null) => void): Unsubscribe;
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  isForeground(): boolean;
  /** Keeps the display on until the returned function is called. */
  keepAwake(): Unsubscribe;
  playHaptic(kind: 'selection' | 'success' | 'alarm'): void;
  speakText(text: string): void;
  readClipboardText(): Promise<string>;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
