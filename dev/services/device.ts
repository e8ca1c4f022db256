import { version } from '../../package.json';
import type { Device } from '../../src/services/device';
import { getConditions } from '../conditions';

const foregroundListeners = new Set<(isForeground: boolean) => void>();

/** Makes the app re-read its permissions, as it does after a visit to Settings. */
export function simulateReturnToForeground(): void {
  foregroundListeners.forEach(listener => listener(false));
  foregroundListeners.forEach(listener => listener(true));
}

/** What the app handed to the system, newest last. The control panel lists it. */
export const systemLog: string[] = [];

export async function logSystemCall(message: string): Promise<void> {
  systemLog.push(message);
}

export const device: Device = {
  appVersion: version,
  getLocale: () => navigator.language,
  uses24HourClock: () => getConditions().uses24HourClock,
  getFontScale: () => getConditions().fontScale,
  subscribeToFold(listener) {
    const reportFold = () =>
      listener(
        getConditions().hasFold ? { left: innerWidth / 2, width: 0 } : null,
      );
    reportFold();
    addEventListener('resize', reportFold);
    return () => removeEventListener('resize', reportFold);
  },
  subscribeToForeground(listener) {
    foregroundListeners.add(listener);
    return () => foregroundListeners.delete(listener);
  },
  isForeground: () => true,
  keepAwake: () => () => {},
  playHaptic: () => {},
  speakText: text => speechSynthesis.speak(new SpeechSynthesisUtterance(text)),
  readClipboardText: () => navigator.clipboard.readText(),
  shareText: text => logSystemCall(`Shared:\n${text}`),
  openUrl: url => logSystemCall(`Opened ${url}`),
  openAppSettings: () => logSystemCall('Opened the system settings'),
};
