import { createFakeScheduler } from '../../dev/fakes/scheduler';
import { createFakeStorage } from '../../dev/fakes/storage';
import type { Services } from '../../src/services';
import type { AlarmPermissionStatuses } from '../../src/services/alarms';
import type { NativeComponents } from '../../src/services/components';
import type { Fold } from '../../src/services/device';
import { createFakeFetchPage } from './fetchPage';
import { createFakeImageStore } from './imageStore';

const createAsyncMock = () => jest.fn(async (..._args: unknown[]) => {});

function createFakeDevice() {
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;
  return {
    appVersion: '1.0.0',
    getLocale: () => 'en-US',
    uses24HourClock: (): boolean => true,
    getFontScale: () => 1,
    subscribeToFold: jest.fn(
      (_listener: (fold: Fold | null) => void) => () => {},
    ),
    subscribeToForeground(listener: (isForeground: boolean) => void) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    isForeground: () => isForeground,
    setForeground(value: boolean) {
      isForeground = value;
      foregroundListeners.forEach(listener => listener(value));
    },
    keepAwake: jest.fn(() => () => {}),
    playHaptic: jest.fn(),
    speakText: jest.fn(),
    readClipboardText: jest.fn(async () => ''),
    shareText: createAsyncMock(),
    openUrl: createAsyncMock(),
    openAppSettings: createAsyncMock(),
  };
}

const EMPTY_COMPONENTS: NativeComponents = {
  Gradient: () => null,
  DateTimePicker: () => null,
  CameraView: () => null,
};

/** The clock reads `Date.now`, so Jest's fake timers control it. */
export function createFakeServices() {
  const clock = { getNow: () => Date.now() };
  return {
    clock,
    device: createFakeDevice(),
    storage: createFakeStorage(),
    scheduler: createFakeScheduler(),
    alarmPermissions: {
      getStatuses: jest.fn(
        async (): Promise<AlarmPermissionStatuses> => ({
          notifications: 'granted',
        }),
      ),
      requestAll: createAsyncMock(),
      openSettings: createAsyncMock(),
    },
    alarmPlayer: { startLoop: jest.fn(), playOnce: jest.fn(), stop: jest.fn() },
    lockScreen: { setContent: createAsyncMock() },
    fetchPage: jest.fn(createFakeFetchPage({})),
    network: { isConnected: jest.fn(async () => true) },
    imageStore: createFakeImageStore(),
    pickImages: jest.fn().mockResolvedValue([]),
    recognizeText: jest.fn().mockResolvedValue([]),
    cameraPermission: {
      getStatus: jest.fn().mockResolvedValue('granted'),
      request: jest.fn().mockResolvedValue('granted'),
    },
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      createFile: jest.fn(),
    },
    components: EMPTY_COMPONENTS,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
