import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import { Icon } from '../ui';

interface CheckMarkProps {
  isChecked: boolean;
}

/** The box of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked }: CheckMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check-bold" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 5,
    borderColor: colors.primary,
  },
  checked: { backgroundColor: colors.primary },
}));
