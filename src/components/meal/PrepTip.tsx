import { useState } from 'react';

import type { Meal } from '../../domain/schedule';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  createStylesHook,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../theme';
import { AppText, Icon, Touchable } from '../ui';
import { PrepChecklistSheet } from './PrepChecklistSheet';

interface PrepTipProps {
  meal: Meal;
}

const TIP = 'Prep ingredients before you start';

export function PrepTip({ meal }: PrepTipProps) {
  const styles = useStyles();
  const { isStacked } = useWindowLayout();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={TIP}
        onPress={() => setIsOpen(true)}
        style={styles.tip}>
        {!isStacked && (
          <Icon name="lightbulb-on-outline" size={20} color="primary" />
        )}
        <AppText variant="detail" fills>
          {TIP}
        </AppText>
        <Icon name="chevron-right" size={20} color="secondaryText" />
      </Touchable>
      {isOpen && (
        <PrepChecklistSheet meal={meal} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
}));
