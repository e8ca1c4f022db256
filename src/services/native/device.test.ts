import { getStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { speak } from 'expo-speech';
import {
  AppState,
  Linking,
  Platform,
  Share,
  type AppStateStatus,
} from 'react-native';

import { createDevice } from './device';
import { getModuleMock } from './testing/getModuleMock';

jest.mock('./nativeModules');
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

function setFormats(languageTag: string, uses24hourClock: boolean | null) {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(() => {
  jest.clearAllMocks();
  setFormats('en-US', null);
});

test('formats are cached until the app state changes', () => {
  const device = createDevice();
  setFormats('en-GB', true);
  expect([device.getLocale(), device.uses24HourClock()]).toEqual([
    'en-US',
    false,
  ]);

  setAppState('active');

  expect([device.getLocale(), device.uses24HourClock()]).toEqual([
    'en-GB',
    true,
  ]);
});

test.each([
  ['active', true, [[true]]],
  ['inactive', true, []],
  ['background', false, [[false]]],
] as const)(
  'in app state %s, isForeground is %s and listeners get %j',
  (state, expected, expectedCalls) => {
    const device = createDevice();
    const listener = jest.fn();
    device.subscribeToForeground(listener);

    setAppState(state);

    expect(device.isForeground()).toBe(expected);
    expect(listener.mock.calls).toEqual(expectedCalls);
  },
);

test('iOS has no fold', () => {
  const listener = jest.fn();

  createDevice().subscribeToFold(listener);

  expect(listener.mock.calls).toEqual([[null]]);
});

test('Android reports the current fold and each change until unsubscribed', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const foldModule = getModuleMock('Fold');
  const remove = jest.fn();
  foldModule.addListener.mockReturnValue({ remove });
  const listener = jest.fn();

  const unsubscribe = createDevice().subscribeToFold(listener);
  platform.restore();
  foldModule.getFold.mockReturnValue({ left: 420, width: 0 });
  foldModule.addListener.mock.lastCall![1]();
  unsubscribe();

  expect(listener.mock.calls).toEqual([[null], [{ left: 420, width: 0 }]]);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('releasing one keep-awake request leaves the other', () => {
  const device = createDevice();
  device.keepAwake();

  device.keepAwake()();

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([
    ['screen-1'],
    ['screen-2'],
  ]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['screen-2']]);
});

test.each([
  ['selection', Haptics.selectionAsync, []],
  ['success', Haptics.notificationAsync, ['success']],
  ['alarm', Haptics.notificationAsync, ['error']],
] as const)('plays the %s haptic', (kind, play, expectedArguments) => {
  createDevice().playHaptic(kind);

  expect(play).toHaveBeenCalledWith(...expectedArguments);
});

test('speaks text', () => {
  createDevice().speakText('Drain the pasta');

  expect(speak).toHaveBeenCalledWith('Drain the pasta');
});

test('reads the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('2 eggs');

  expect(await createDevice().readClipboardText()).toBe('2 eggs');
});

test('shares text as the message, which is all that Android sends', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await createDevice().shareText('☐ flour');

  expect(share.mock.calls).toEqual([[{ message: '☐ flour' }]]);
});

test('opens a web URL', async () => {
  await createDevice().openUrl('https://example.com/pie');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/pie');
});

test.each(['tel:123', 'file:///recipe', 'not a URL'])(
  'refuses to open %s',
  async url => {
    await expect(createDevice().openUrl(url)).rejects.toThrow('http(s)');
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);
