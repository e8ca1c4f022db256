import { useAlarmPermissions } from '../../hooks/useAlarmPermissions';
import { Banner } from '../feedback';

/** Says when a timer might not ring on a locked phone, and leads to the missing permission. */
export function AlarmWarning() {
  const {
    areAlarmsOff,
    areAlarmsInexact,
    isUndetermined,
    requestPermissions,
    openPermissionSettings,
  } = useAlarmPermissions();
  if (areAlarmsOff) {
    const onPress = isUndetermined
      ? requestPermissions
      : () => openPermissionSettings('notifications');
    return (
      <Banner
        icon="bell-off-outline"
        message="Alarms off — timers ring only while the app is open."
        action={{ label: 'Turn on', onPress }}
      />
    );
  }
  if (areAlarmsInexact) {
    return (
      <Banner
        icon="bell-alert-outline"
        message="Alarms may ring a few minutes late while your phone is locked."
        action={{
          label: 'Fix',
          accessibilityLabel: 'Allow exact alarms',
          onPress: () => openPermissionSettings('exactAlarms'),
        }}
      />
    );
  }
  return null;
}
