import { View } from 'react-native';

import type { ToastContent } from '../../hooks/useToast';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppButton } from '../forms';
import { AppText, IconCircle } from '../ui';

const ICONS = { success: 'check', warning: 'alert-outline' } as const;

export function ToastView({ message, tone = 'success', action }: ToastContent) {
  const styles = useStyles();
  const { isStacked } = useWindowLayout();
  return (
    <View pointerEvents={action ? 'auto' : 'none'} style={styles.toast}>
      {!isStacked && <IconCircle name={ICONS[tone]} tone={tone} />}
      <AppText
        variant="detail"
        weight="medium"
        maxFontSizeMultiplier={1.5}
        fills>
        {message}
      </AppText>
      {action && <AppButton variant="text" {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 480,
    minHeight: 64,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
