import { getModuleMock } from '../testing/getModuleMock';
import { alarmPlayer } from './alarmPlayer';

jest.mock('../nativeModules');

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
