import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
}

export function IconCircle({ name, tone = 'primary' }: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon name={name} size={22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
