import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { Timestamp } from '../time';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function createDateFormats(locale: string, uses24HourClock: boolean) {
  function createFormatter(options: Intl.DateTimeFormatOptions) {
    const formatter = new Intl.DateTimeFormat(locale, options);
    return (time: Timestamp) => formatter.format(time);
  }

  /** "6:30" or "18:30". */
  const formatClock = (time: Timestamp) =>
    lightFormat(time, uses24HourClock ? 'HH:mm' : 'h:mm');
  /** "PM", or an empty string on a 24-hour clock. */
  const formatDayPeriod = (time: Timestamp) =>
    uses24HourClock ? '' : lightFormat(time, 'a');
  /** "6:30 PM" or "18:30". */
  const formatTime = (time: Timestamp) =>
    `${formatClock(time)} ${formatDayPeriod(time)}`.trim();
  /** "Wed". */
  const formatWeekday = createFormatter({ weekday: 'short' });
  /** "Wed, Jan 20". */
  const formatShortDate = createFormatter({
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });
  /** "Wednesday, January 20". */
  const formatLongDate = createFormatter({
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });

  /** "Wed 10:00 PM" when `time` is not on the day of `referenceTime`. */
  const formatTimeWithDay = (time: Timestamp, referenceTime: Timestamp) =>
    differenceInCalendarDays(time, referenceTime) === 0
      ? formatTime(time)
      : `${formatWeekday(time)} ${formatTime(time)}`;

  /** "6:30", with the day and day period only where they differ from those of `referenceTime`. */
  const formatShortTime = (time: Timestamp, referenceTime: Timestamp) =>
    differenceInCalendarDays(time, referenceTime) === 0 &&
    formatDayPeriod(time) === formatDayPeriod(referenceTime)
      ? formatClock(time)
      : formatTimeWithDay(time, referenceTime);

  return {
    formatTimeWithDay,
    formatShortTime,
    formatClock,
    formatDayPeriod,
    formatTime,
    formatWeekday,
    formatShortDate,
    formatLongDate,
    /** "Today", "Tomorrow" or the short date. */
    formatDay: (time: Timestamp, now: Timestamp) =>
      RELATIVE_DAY_NAMES.get(differenceInCalendarDays(time, now)) ??
      formatShortDate(time),
  };
}

export type DateFormats = ReturnType<typeof createDateFormats>;
