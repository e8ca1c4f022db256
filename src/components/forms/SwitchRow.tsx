import { View } from 'react-native';

import { createStylesHook, radii } from '../../theme';
import { ListRow, type ListRowProps } from '../ui';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'style'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is one control, so the switch is drawn instead of nested in it. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.onImage,
  },
}));
