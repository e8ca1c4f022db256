import { findDurations } from '.';

test.each<[string, number[]]>([
  ['1½ hours', [5400]],
  ['1-1/2 hours', [5400]],
  ['1,5 Stunden', [5400]],
  ['1h30', [5400]],
  ['1 hour 30.', [5400]],
  ['1h 30m', [5400]],
  ['1 hr. 30 min.', [5400]],
  ['an hour and a half', [5400]],
  ['one and a half hours', [5400]],
  ['a half hour', [1800]],
  ['half a minute', [30]],
  ['a quarter of an hour', [900]],
  ['three quarters of an hour', [2700]],
  ['twenty-five minutes', [1500]],
  ['a couple of minutes', [120]],
  ['a minute or two', [120]],
  ['another minute', [60]],
  ['another 5 minutes', [300]],
  ['5 more minutes', [300]],
  ['2 or 3 mins', [180]],
  ['between 5 and 10 minutes', [600]],
  ['10/15 minutes', [900]],
  ['30 seconds to 1 minute', [60]],
  ['50 minutes to 1 hour 10 minutes', [4200]],
  ['.5 hours', [1800]],
  ['5 minutes, then 10 minutes', [300, 600]],
  ['1 hour or 20 minutes', [3600, 1200]],
  ['3 days', [259_200]],
  ['a second bowl', []],
  ['1 tsp minced cumin', []],
  ['above 1500m', []],
  ['a few minutes', []],
  ['0 minutes', []],
])('reads %s', (text, expected) => {
  expect(findDurations(text).map(match => match.durationSec)).toEqual(expected);
});

test('locates the whole phrase', () => {
  expect(findDurations('Bake 25 to 30 minutes.')).toEqual([
    { durationSec: 1800, startIndex: 5, endIndex: 21 },
  ]);
});
