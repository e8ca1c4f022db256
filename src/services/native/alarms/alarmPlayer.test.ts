import { getModuleMock } from '../testing/getModuleMock';
import { alarmPlayer } from './alarmPlayer';

jest.mock('../nativeModules');

beforeEach(() => jest.useFakeTimers());

afterEach(() => alarmPlayer.stop());

test.each([
  ['startLoop', true],
  ['playOnce', false],
] as const)('%s plays with isLooping %s', (method, isLooping) => {
  alarmPlayer[method]('marimba');

  expect(getModuleMock('AlarmPlayer').playSound.mock.calls).toEqual([
    ['marimba', isLooping],
  ]);
});

test('stop stops the native player', () => {
  alarmPlayer.stop();

  expect(getModuleMock('AlarmPlayer').stopSound).toHaveBeenCalledTimes(1);
});

test('a loop is requested each second until stop, also after a failure', async () => {
  const { playSound } = getModuleMock('AlarmPlayer');
  playSound.mockRejectedValueOnce(new Error('Audio session is in use'));

  alarmPlayer.startLoop('bell');
  await jest.advanceTimersByTimeAsync(2000);
  alarmPlayer.stop();
  await jest.advanceTimersByTimeAsync(2000);

  expect(playSound.mock.calls).toEqual(Array(3).fill(['bell', true]));
});
