import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../theme';
import { AppText } from './AppText';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  isSolid?: boolean;
}

export function Badge({ label, tone = 'neutral', isSolid }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = colors[isSolid ? foreground : background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText
        variant="caption"
        weight="semibold"
        color={isSolid ? 'onPrimary' : foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.tile,
  },
});
