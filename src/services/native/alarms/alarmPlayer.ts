import { SECOND_MS } from '../../../domain/time';
import type { AlarmPlayer } from '../../alarms';
import { getNativeModule } from '../nativeModules';

let loopInterval: ReturnType<typeof setInterval> | undefined;

/** Playback fails while a call or a system alarm holds the audio session; the haptics and the screen remain. */
function ignoreFailure(playback: Promise<void>) {
  playback.catch(() => {});
}

export const alarmPlayer: AlarmPlayer = {
  startLoop(sound) {
    const playLoop = () =>
      ignoreFailure(getNativeModule('AlarmPlayer').playSound(sound, true));
    // Repeating the request resumes a loop that failed to start, was interrupted or was replaced by `playOnce`.
    clearInterval(loopInterval);
    loopInterval = setInterval(playLoop, SECOND_MS);
    playLoop();
  },
  playOnce: sound =>
    ignoreFailure(getNativeModule('AlarmPlayer').playSound(sound, false)),
  stop() {
    clearInterval(loopInterval);
    ignoreFailure(getNativeModule('AlarmPlayer').stopSound());
  },
};
