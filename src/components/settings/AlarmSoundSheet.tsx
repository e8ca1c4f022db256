import { View } from 'react-native';

import { ALARM_SOUNDS } from '../../domain/settings';
import { useSoundPreview } from '../../hooks/useAlarmSettings';
import { useSettings } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';
import { AppButton } from '../forms';
import { Sheet } from '../modals';
import { AppText, Icon, ListRow } from '../ui';
import { SOUND_LABELS } from './soundLabels';

interface AlarmSoundSheetProps {
  onClose: () => void;
}

export function AlarmSoundSheet({ onClose }: AlarmSoundSheetProps) {
  const sheet = useSheet(onClose);
  const { settings, updateSettings } = useSettings();
  const playPreview = useSoundPreview();
  return (
    <Sheet
      controller={sheet}
      title="Alarm sound"
      footer={<AppButton label="Done" onPress={sheet.close} />}>
      <AppText color="secondaryText">Tap a sound to hear it.</AppText>
      <View role="radiogroup" aria-label="Alarm sound">
        {ALARM_SOUNDS.map(alarmSound => {
          const isSelected = alarmSound === settings.alarmSound;
          return (
            <ListRow
              key={alarmSound}
              role="radio"
              aria-checked={isSelected}
              title={SOUND_LABELS[alarmSound]}
              icon="play-outline"
              iconTone={isSelected ? 'primary' : 'neutral'}
              trailing={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'secondaryText'}
                />
              }
              onPress={() => {
                updateSettings({ alarmSound });
                playPreview(alarmSound);
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
