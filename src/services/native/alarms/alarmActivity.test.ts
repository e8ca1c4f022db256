import { getModuleMock } from '../testing/getModuleMock';
import { closeAlarmActivity } from './alarmActivity';

jest.mock('../nativeModules');

test('closeAlarmActivity finishes only the task of the alarm activity', () => {
  closeAlarmActivity();

  expect(getModuleMock('AndroidAlarms').finishTask.mock.calls).toEqual([
    ['app.suppertide.AlarmActivity'],
  ]);
});
