import { useState } from 'react';

import { useAlarmPermissions } from '../../hooks/useAlarmPermissions';
import {
  TEST_ALARM_DELAY_SEC,
  useTestAlarm,
} from '../../hooks/useAlarmSettings';
import { useSettings } from '../../hooks/useSettings';
import { useShowToast } from '../../hooks/useToast';
import type { AlarmPermission } from '../../services/alarms';
import { SwitchRow } from '../forms';
import { Icon, ListRow } from '../ui';
import { AlarmSoundSheet } from './AlarmSoundSheet';
import { PERMISSION_ROWS } from './alarmStatus';
import { AlarmStatusBanner } from './AlarmStatusBanner';
import { SettingsGroup } from './SettingsGroup';
import { SOUND_LABELS } from './soundLabels';

export function AlarmSettings() {
  const { settings, updateSettings } = useSettings();
  const { statuses, requestPermissions, openPermissionSettings } =
    useAlarmPermissions();
  const showToast = useShowToast();
  const scheduleTestAlarm = useTestAlarm();
  const [isChoosingSound, setIsChoosingSound] = useState(false);
  const canPrompt = Object.values(statuses ?? {}).includes('undetermined');
  const deniedRows = PERMISSION_ROWS.filter(
    ({ permission }) => statuses?.[permission] === 'denied',
  );

  const openSystemSettings = (permission: AlarmPermission) =>
    openPermissionSettings(permission).catch(() =>
      showToast({
        tone: 'warning',
        message: "Open your phone's Settings and find Suppertide.",
      }),
    );

  return (
    <>
      <SettingsGroup title="Alarms" notice={<AlarmStatusBanner />}>
        {canPrompt && (
          <ListRow
            icon="bell-plus-outline"
            iconTone="warning"
            title="Turn on alarms"
            description="So a locked phone rings too"
            onPress={() => requestPermissions()}
          />
        )}
        {deniedRows.map(({ permission, ...text }) => (
          <ListRow
            key={permission}
            {...text}
            icon="bell-cog-outline"
            iconTone="warning"
            accessibilityHint="Opens your phone's Settings"
            trailing={<Icon name="open-in-new" color="secondaryText" />}
            onPress={() => openSystemSettings(permission)}
          />
        ))}
        <ListRow
          icon="music-note-outline"
          title="Alarm sound"
          description={SOUND_LABELS[settings.alarmSound]}
          onPress={() => setIsChoosingSound(true)}
        />
        <ListRow
          icon="alarm"
          title={`Test alarm in ${TEST_ALARM_DELAY_SEC} seconds`}
          description="Then lock your phone and listen"
          trailing={null}
          onPress={scheduleTestAlarm}
        />
        <SwitchRow
          icon="account-voice"
          title="Read steps aloud"
          description="When a step is due"
          isOn={settings.readsStepsAloud}
          onChange={readsStepsAloud => updateSettings({ readsStepsAloud })}
        />
      </SettingsGroup>
      {isChoosingSound && (
        <AlarmSoundSheet onClose={() => setIsChoosingSound(false)} />
      )}
    </>
  );
}
