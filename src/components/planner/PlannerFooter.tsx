import { isSameDay } from 'date-fns/isSameDay';

import { getStartTime, isMealClosed, type Meal } from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStartCooking } from '../../hooks/useStartCooking';
import { useCurrentMinute } from '../../hooks/useTime';
import { useShowToast } from '../../hooks/useToast';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppButton } from '../forms';
import { Column, EqualColumns } from '../layout';
import { CopyMealButton } from '../meal/CopyMealButton';
import { AppText } from '../ui';

interface PlannerFooterProps {
  meal: Meal;
}

export function PlannerFooter({ meal }: PlannerFooterProps) {
  const navigation = useStackNavigation();
  const now = useCurrentMinute();
  const showToast = useShowToast();
  const { formatTime, formatDay } = useDateFormats();
  const { startCooking } = useStartCooking(meal);
  const { isStacked } = useWindowLayout();
  const startTime = getStartTime(meal);
  const isBlocked = meal.state === 'draft';

  if (isMealClosed(meal)) {
    return <CopyMealButton meal={meal} />;
  }
  if (meal.state === 'cooking') {
    return (
      <AppButton
        label="Keep cooking"
        onPress={() => navigation.replace('Cooking', { mealId: meal.id })}
      />
    );
  }
  if (!isBlocked && startTime > now && !isSameDay(startTime, now)) {
    const confirmPlan = () => {
      showToast({
        message: `Saved. First step: ${formatDay(
          startTime,
          now,
        )} at ${formatTime(startTime)}`,
      });
      navigation.goBack();
    };
    return (
      <EqualColumns>
        <AppButton
          variant="outline"
          label="Start cooking"
          onPress={startCooking}
        />
        <AppButton label="Save plan" onPress={confirmPlan} />
      </EqualColumns>
    );
  }
  const startButton = (
    <AppButton
      label="Start cooking"
      isDisabled={isBlocked}
      onPress={startCooking}
    />
  );
  if (isStacked) {
    return startButton;
  }
  return (
    <EqualColumns>
      {isBlocked ? (
        <AppText variant="detail" weight="medium" color="warning">
          Confirm every step time to start
        </AppText>
      ) : (
        <Column accessible gap="none">
          <AppText variant="caption" color="secondaryText">
            Saved · first step
          </AppText>
          <AppText weight="semibold" isTabular>
            {formatTime(startTime)}
          </AppText>
        </Column>
      )}
      {startButton}
    </EqualColumns>
  );
}
