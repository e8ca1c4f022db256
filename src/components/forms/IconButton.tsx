import {
  createStylesHook,
  radii,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '../../theme';
import { Icon, Touchable, type IconName } from '../ui';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a white icon on a dark circle. */
  isOverImage?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isOverImage,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOverImage && styles.overImage]}>
      <Icon name={icon} color={isOverImage ? 'onImage' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  overImage: { backgroundColor: colors.scrim },
}));
