import { useState } from 'react';

import { combineDayAndTime } from '../../domain/calendar';
import type { Timestamp } from '../../domain/time';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useCurrentMinute } from '../../hooks/useTime';
import {
  createStylesHook,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../theme';
import { SystemDateTimePicker } from '../forms';
import { EqualColumns } from '../layout';
import { AppText, Icon, Touchable } from '../ui';

interface ServeTimeFieldsProps {
  serveTime: Timestamp;
  onChange: (serveTime: Timestamp) => void;
}

export function ServeTimeFields({ serveTime, onChange }: ServeTimeFieldsProps) {
  const styles = useStyles();
  const now = useCurrentMinute();
  const { formatDay, formatTime } = useDateFormats();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const fields = [
    {
      mode: 'date',
      label: 'Date',
      icon: 'calendar-outline',
      text: formatDay(serveTime, now),
    },
    {
      mode: 'time',
      label: 'Dinner time',
      icon: 'clock-outline',
      text: formatTime(serveTime),
    },
  ] as const;
  return (
    <>
      <EqualColumns>
        {fields.map(({ mode, label, icon, text }) => (
          <Touchable
            key={mode}
            accessibilityLabel={`${label}, ${text}`}
            onPress={() => setPickerMode(mode)}
            style={styles.field}>
            <Icon name={icon} size={20} />
            <AppText
              weight={mode === 'time' ? 'semibold' : 'regular'}
              isTabular>
              {text}
            </AppText>
          </Touchable>
        ))}
      </EqualColumns>
      <SystemDateTimePicker
        mode={pickerMode}
        value={serveTime}
        onPick={value =>
          onChange(
            pickerMode === 'date'
              ? combineDayAndTime(value, serveTime)
              : combineDayAndTime(serveTime, value),
          )
        }
        onClose={() => setPickerMode(null)}
      />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
  },
}));
