import { getNativeModule } from '../nativeModules';

export const ALARM_ACTIVITY_CLASS = 'app.suppertide.AlarmActivity';

/** Android only. Unlike `BackHandler.exitApp`, it never closes the main activity. */
export function closeAlarmActivity(): void {
  void getNativeModule('AndroidAlarms').finishTask(ALARM_ACTIVITY_CLASS);
}
