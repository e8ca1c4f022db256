import { atom, useAtomValue } from 'jotai';

import { createDateFormats, type DateFormats } from '../domain/format';
import { servicesAtom, statusTimeAtom } from '../store';

// Depending on statusTimeAtom re-reads the device's preferences on return to the foreground.
const localeAtom = atom(get => {
  get(statusTimeAtom);
  return get(servicesAtom).device.getLocale();
});

const uses24HourClockAtom = atom(get => {
  get(statusTimeAtom);
  return get(servicesAtom).device.uses24HourClock();
});

const dateFormatsAtom = atom(get =>
  createDateFormats(get(localeAtom), get(uses24HourClockAtom)),
);

export function useDateFormats(): DateFormats {
  return useAtomValue(dateFormatsAtom);
}
