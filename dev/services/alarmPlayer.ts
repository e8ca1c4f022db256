import type { AlarmSound } from '../../src/domain/settings';
import type { AlarmPlayer } from '../../src/services/alarms';

const audio = new Audio();

function playSound(sound: AlarmSound, loops: boolean) {
  audio.src = new URL(`../../assets/sounds/${sound}.wav`, import.meta.url).href;
  audio.loop = loops;
  // Browsers reject playback until the page has been clicked.
  audio.play().catch(() => {});
}

export const alarmPlayer: AlarmPlayer = {
  startLoop: sound => playSound(sound, true),
  playOnce: sound => playSound(sound, false),
  stop: () => audio.pause(),
};
