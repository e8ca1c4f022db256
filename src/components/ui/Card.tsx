import { View, type ViewProps } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  tone?: 'outlined' | 'filled' | 'primary' | 'warning';
}

export function Card({ tone = 'outlined', style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[tone], style]} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: spacing.sm,
    padding: 12,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border },
  filled: { backgroundColor: colors.fill, borderColor: colors.fill },
  primary: { backgroundColor: colors.tint, borderColor: colors.primary },
  warning: { backgroundColor: colors.warningFill, borderColor: colors.warning },
}));
