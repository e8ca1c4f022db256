import { useAlarmPermissions } from '../../hooks/useAlarmPermissions';
import { Banner } from '../feedback';
import { describeAlarmLimit } from './alarmStatus';

/** Says in one sentence whether alarms can ring. */
export function AlarmStatusBanner() {
  const { statuses, areAlarmsOff } = useAlarmPermissions();
  if (statuses === null) {
    return (
      <Banner
        icon="bell-outline"
        tone="neutral"
        message="Checking whether alarms can ring…"
      />
    );
  }
  if (areAlarmsOff) {
    return (
      <Banner
        icon="bell-off-outline"
        message="Alarms are off, so timers ring only while the app is open."
      />
    );
  }
  const limit = describeAlarmLimit(statuses);
  return limit ? (
    <Banner icon="bell-alert-outline" message={limit} />
  ) : (
    <Banner
      icon="bell-check-outline"
      tone="success"
      message="Alarms ring even while your phone is locked."
    />
  );
}
