const createAsyncMock = (result?: unknown) => jest.fn(async () => result);

const createModules = () => ({
  AlarmPlayer: { playSound: createAsyncMock(), stopSound: createAsyncMock() },
  AndroidAlarms: {
    createAlarmChannel: createAsyncMock(),
    canUseFullScreenIntent: createAsyncMock(true),
    openFullScreenIntentSettings: createAsyncMock(),
    finishTask: createAsyncMock(),
  },
  Fold: { getFold: jest.fn(() => null), addListener: jest.fn() },
  LiveActivity: {
    updateActivity: createAsyncMock(),
    endActivity: createAsyncMock(),
  },
  SystemAlarms: {
    getStatus: createAsyncMock('unavailable'),
    requestAuthorization: createAsyncMock(),
    scheduleAlarm: createAsyncMock(),
    cancelAlarm: createAsyncMock(),
    getAlarms: createAsyncMock([]),
    takeResponses: createAsyncMock([]),
    addListener: jest.fn(),
  },
  VisionText: { recognizeLines: createAsyncMock([]) },
});

let modules = createModules();

beforeEach(() => {
  modules = createModules();
});

export const getNativeModule = (name: keyof typeof modules) => modules[name];
