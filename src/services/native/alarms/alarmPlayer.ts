import type { AlarmPlayer } from '../../alarms';
import { getNativeModule } from '../nativeModules';

/** Playback fails while a phone call holds the audio session; the haptics and the screen remain. */
function ignoreFailure(playback: Promise<void>) {
  playback.catch(() => {});
}

export const alarmPlayer: AlarmPlayer = {
  startLoop: sound =>
    ignoreFailure(getNativeModule('AlarmPlayer').playSound(sound, true)),
  playOnce: sound =>
    ignoreFailure(getNativeModule('AlarmPlayer').playSound(sound, false)),
  stop: () => ignoreFailure(getNativeModule('AlarmPlayer').stopSound()),
};
