import { set } from 'date-fns/set';

import { HOUR_MS, MINUTE_MS, type Timestamp } from '../time';

const DEFAULT_DINNER_TIME = {
  hours: 18,
  minutes: 30,
  seconds: 0,
  milliseconds: 0,
};
const MIN_LEAD_TIME_MS = HOUR_MS;
const ROUNDING_MS = 15 * MINUTE_MS;

/** 18:30 on `day`, or the next quarter hour that leaves an hour to cook. */
export function getDefaultServeAt(day: Timestamp, now: Timestamp): Timestamp {
  const earliest =
    Math.ceil((now + MIN_LEAD_TIME_MS) / ROUNDING_MS) * ROUNDING_MS;
  return Math.max(set(day, DEFAULT_DINNER_TIME).getTime(), earliest);
}

/** The calendar day of `day` at the wall-clock hour and minute of `time`. */
export function combineDayAndTime(day: Timestamp, time: Timestamp): Timestamp {
  const clock = new Date(time);
  return set(day, {
    hours: clock.getHours(),
    minutes: clock.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}
