import { countOvens, type ResourceKind } from '../resources';
import type { StepUsage, Usage } from './types';

/** The reserved usages of each resource, in ascending order of `fromMin`. */
export type Calendar = Record<ResourceKind, readonly Usage[]>;

export function reserveUsage(
  calendar: Calendar,
  { kind, fromMin, toMin, temperaturesF }: StepUsage,
  shift: number,
): Calendar {
  const usage = {
    fromMin: fromMin + shift,
    toMin: toMin + shift,
    temperaturesF,
  };
  const usages = calendar[kind].slice();
  let index = usages.length;
  while (index > 0 && usages[index - 1]!.fromMin > usage.fromMin) {
    usages[index] = usages[index - 1]!;
    index -= 1;
  }
  usages[index] = usage;
  return kind === 'hands'
    ? { hands: usages, ovens: calendar.ovens }
    : { hands: calendar.hands, ovens: usages };
}

/** The first minute at which a reservation ends, if those at `minute` leave no capacity for `usage`. */
function findReleaseMinute(
  reservations: readonly Usage[],
  minute: number,
  usage: StepUsage,
  capacity: number,
): number | null {
  let releaseMinute = Infinity;
  let count = 0;
  let temperaturesF = usage.temperaturesF;
  for (let index = 0; index < reservations.length; index += 1) {
    const reservation = reservations[index]!;
    if (reservation.fromMin > minute) {
      break;
    }
    if (reservation.toMin > minute) {
      count += 1;
      releaseMinute = Math.min(releaseMinute, reservation.toMin);
      if (usage.kind === 'ovens') {
        temperaturesF = temperaturesF.concat(reservation.temperaturesF);
      }
    }
  }
  const demand = usage.kind === 'hands' ? count + 1 : countOvens(temperaturesF);
  return demand > capacity ? releaseMinute : null;
}

/** The smallest shift, from `minShift` up, at which `usage` fits into `calendar`. */
export function findFreeShift(
  calendar: Calendar,
  usage: StepUsage,
  minShift: number,
  capacity: number,
): number {
  const reservations = calendar[usage.kind];
  const isExclusive = usage.kind === 'hands' && capacity === 1;
  const lengthMin = usage.toMin - usage.fromMin;
  let fromMin = usage.fromMin + minShift;
  // Indexed loops: this is the innermost loop of the search, and iterators are slow in an interpreter.
  for (let index = 0; index < reservations.length; index += 1) {
    const reservation = reservations[index]!;
    if (reservation.fromMin >= fromMin + lengthMin) {
      break;
    }
    while (reservation.toMin > fromMin) {
      const releaseMinute = isExclusive
        ? reservation.toMin
        : findReleaseMinute(
            reservations,
            Math.max(fromMin, reservation.fromMin),
            usage,
            capacity,
          );
      if (releaseMinute === null) {
        break;
      }
      fromMin = releaseMinute;
    }
  }
  return fromMin - usage.fromMin;
}
