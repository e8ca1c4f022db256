import { StyleSheet } from 'react-native';

import { getProgress, getProjectedServeTime } from '../../domain/cooking';
import { formatMinutes } from '../../domain/format';
import { isMealClosed, type Meal } from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useStatusTime } from '../../hooks/useTime';
import { spacing } from '../../theme';
import { Column, Row } from '../layout';
import { AppText, ProgressBar } from '../ui';

interface CookingProgressProps {
  meal: Meal;
}

/** It is pinned, so it must leave room for the steps at any text size. */
const MAX_FONT_SCALE = 1.3;

export function CookingProgress({ meal }: CookingProgressProps) {
  const now = useStatusTime();
  const { formatTimeWithDay } = useDateFormats();
  const { completedCount, totalCount } = getProgress(meal);
  const { behindMin, projectedServeTime } = getProjectedServeTime(meal, now);
  const progressLabel = `${completedCount} of ${totalCount} done`;
  const isBehind = behindMin > 0;
  return (
    <Column style={styles.header}>
      <Row isSpread align="flex-end">
        <AppText
          variant="detail"
          weight="semibold"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          fills>
          Dinner at {formatTimeWithDay(projectedServeTime, now)}
          {!isMealClosed(meal) && (
            <AppText variant="inherit" color={isBehind ? 'warning' : 'success'}>
              {' · '}
              {isBehind
                ? `About ${formatMinutes(behindMin)} behind`
                : 'On time'}
            </AppText>
          )}
        </AppText>
        <AppText
          variant="detail"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isTabular>
          {progressLabel}
        </AppText>
      </Row>
      <ProgressBar
        fraction={totalCount && completedCount / totalCount}
        accessibilityLabel={progressLabel}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
