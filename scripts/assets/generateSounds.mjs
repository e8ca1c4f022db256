// Synthesizes the alarm sounds as 16-bit mono PCM, which both platforms accept for notifications.
import { writeOutputFile } from './writeOutputFile.mjs';
import { SOUND_SCORES } from './soundScores.mjs';

const SAMPLE_RATE = 16000;
const LOOP_LENGTH_SEC = 2.4;
/** iOS plays a notification sound once and rejects files of 30 seconds or more. */
const IOS_LOOP_COUNT = 8;
const ATTACK_SEC = 0.003;
const RELEASE_SEC = 0.01;
const LOOP_FADE_SEC = 0.35;
const SATURATION_GAIN = 1.4;
const PEAK_AMPLITUDE = 0.95 * 32767;

const clampToUnit = value => Math.min(1, Math.max(0, value));
const sum = values => values.reduce((total, value) => total + value, 0);

function getNoteSample({ partials, noteLengthSec }, note, timeSec) {
  const elapsedSec = timeSec - note.startSec;
  const envelope =
    clampToUnit(elapsedSec / ATTACK_SEC) *
    clampToUnit((noteLengthSec - elapsedSec) / RELEASE_SEC);
  if (envelope === 0) {
    return 0;
  }
  const amplitudes = partials.map(
    ([ratio, amplitude, decaySec]) =>
      amplitude *
      Math.exp(-elapsedSec / decaySec) *
      Math.sin(2 * Math.PI * note.frequency * ratio * elapsedSec),
  );
  return envelope * sum(amplitudes);
}

function synthesizeLoop(score) {
  const samples = Array.from(
    { length: LOOP_LENGTH_SEC * SAMPLE_RATE },
    (_, index) => {
      const timeSec = index / SAMPLE_RATE;
      // The loop ends at zero amplitude, so that it repeats without a click.
      const fade = clampToUnit((LOOP_LENGTH_SEC - timeSec) / LOOP_FADE_SEC);
      return (
        fade * sum(score.notes.map(note => getNoteSample(score, note, timeSec)))
      );
    },
  );
  const peak = samples.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  // Soft saturation raises the loudness at the same peak amplitude.
  const pcm = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, index) => {
    const saturated =
      Math.tanh((SATURATION_GAIN * sample) / peak) / Math.tanh(SATURATION_GAIN);
    pcm.writeInt16LE(Math.round(saturated * PEAK_AMPLITUDE), index * 2);
  });
  return pcm;
}

function encodeWav(pcm) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}

for (const [name, score] of Object.entries(SOUND_SCORES)) {
  const loop = synthesizeLoop(score);
  writeOutputFile(`assets/sounds/${name}.wav`, encodeWav(loop));
  writeOutputFile(`android/app/src/main/res/raw/${name}.wav`, encodeWav(loop));
  writeOutputFile(
    `ios/Suppertide/Sounds/${name}_alarm.wav`,
    encodeWav(Buffer.concat(Array(IOS_LOOP_COUNT).fill(loop))),
  );
}
