import {
  createDateFormats,
  formatCountdown,
  formatList,
  formatMinutes,
  formatSeconds,
} from '.';

test.each([
  [0, '0 min'],
  [60, '1 hr'],
  [95, '1 hr 35 min'],
])('formatMinutes(%i) is "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test.each([
  [45, '45 sec'],
  [90, '1 min 30 sec'],
  [1200, '20 min'],
])('formatSeconds(%i) is "%s"', (seconds, expected) => {
  expect(formatSeconds(seconds)).toBe(expected);
});

test.each([
  [-3, '0:00'],
  [0.2, '0:01'],
  [400, '6:40'],
  [3900, '1:05:00'],
])('formatCountdown(%d) is "%s"', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

test.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formatList(%j) is "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

describe('date formats', () => {
  const wednesday = new Date(2027, 0, 20, 22, 0).getTime();
  const thursday = new Date(2027, 0, 21, 1, 0).getTime();
  const formats = createDateFormats('en-US', false);

  test('a 24-hour clock has no day period', () => {
    expect(createDateFormats('en-US', true).formatTime(wednesday)).toBe(
      '22:00',
    );
  });

  test('a time on another calendar day includes its weekday', () => {
    expect(formats.formatTimeWithDay(wednesday, thursday)).toBe('Wed 10:00 PM');
  });

  test.each([
    [19, '7:00'],
    [7, '7:00 AM'],
  ])('hour %i beside an evening reference is "%s"', (hour, expected) => {
    expect(
      formats.formatShortTime(new Date(2027, 0, 20, hour).getTime(), wednesday),
    ).toBe(expected);
  });

  test('the next calendar day is "Tomorrow"', () => {
    expect(formats.formatDay(thursday, wednesday)).toBe('Tomorrow');
  });

  test('the date order follows the locale', () => {
    expect(createDateFormats('en-GB', true).formatLongDate(wednesday)).toMatch(
      /20 January/,
    );
  });
});
