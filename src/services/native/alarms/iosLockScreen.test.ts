import { COUNTDOWN, ENDS_AT, TARGET } from '../testing/alarmFixtures';
import { getModuleMock } from '../testing/getModuleMock';
import { iosLockScreen } from './iosLockScreen';

jest.mock('../nativeModules');

const getStateJson = () =>
  getModuleMock('LiveActivity').updateActivity.mock.lastCall![0];

test('the state holds the countdowns and the next step', async () => {
  await iosLockScreen.setContent({
    countdowns: [COUNTDOWN],
    nextStep: { ...TARGET, label: 'Drain' },
  });

  expect(JSON.parse(getStateJson())).toEqual({
    countdowns: [{ label: 'Simmer', dishTitle: 'Rice', endsAt: ENDS_AT }],
    hiddenCountdownCount: 0,
    nextStep: { label: 'Drain', at: ENDS_AT },
  });
});

test('eight timers with long names fit the 4 KB limit, in whole characters', async () => {
  const label = `a${'🍲'.repeat(200)}`;

  await iosLockScreen.setContent({
    countdowns: Array(8).fill({ ...COUNTDOWN, label, dishTitle: label }),
    nextStep: { ...TARGET, label },
  });

  expect(JSON.parse(getStateJson()).hiddenCountdownCount).toBe(5);
  expect(Buffer.byteLength(getStateJson())).toBeLessThan(4096);
  expect(getStateJson()).not.toContain('\\ud83c');
});

test('empty content ends the activity', async () => {
  await iosLockScreen.setContent({ countdowns: [], nextStep: null });

  expect(getModuleMock('LiveActivity').endActivity).toHaveBeenCalledTimes(1);
  expect(getModuleMock('LiveActivity').updateActivity).not.toHaveBeenCalled();
});
