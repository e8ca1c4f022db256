const createNotes = (frequencies, startSec, intervalSec) =>
  frequencies.map((frequency, index) => ({
    frequency,
    startSec: startSec + index * intervalSec,
  }));

/**
 * Each partial is [frequency ratio, amplitude, decay time constant in seconds].
 * Fundamentals lie between 700 and 2,100 Hz, where phone speakers are loudest.
 */
export const SOUND_SCORES = {
  bell: {
    partials: [
      [1, 1, 0.5],
      [1.004, 0.4, 0.6],
      [2, 0.45, 0.3],
      [2.76, 0.3, 0.18],
      [5.4, 0.12, 0.07],
    ],
    noteLengthSec: 2.4,
    notes: [
      ...createNotes([1175, 1175], 0, 0.22),
      ...createNotes([1175, 1175], 0.9, 0.22),
    ],
  },
  chime: {
    partials: [
      [1, 1, 0.45],
      [2, 0.25, 0.3],
      [3, 0.1, 0.15],
    ],
    noteLengthSec: 2.4,
    notes: createNotes([1319, 1047, 1175, 784], 0, 0.36),
  },
  marimba: {
    partials: [
      [1, 1, 0.16],
      [4, 0.3, 0.04],
    ],
    noteLengthSec: 0.9,
    notes: [
      ...createNotes([784, 988, 1175, 1568], 0, 0.15),
      ...createNotes([880, 1175, 1480, 1175, 1568], 0.9, 0.15),
    ],
  },
  beep: {
    partials: [
      [1, 1, Infinity],
      [3, 0.12, Infinity],
    ],
    noteLengthSec: 0.09,
    notes: [
      ...createNotes([2093, 2093, 2093, 2093], 0, 0.15),
      ...createNotes([2093, 2093, 2093, 2093], 1.2, 0.15),
    ],
  },
};
