import { useEffect, useEffectEvent, useState } from 'react';

import {
  getCurrentTimer,
  getNextTimer,
  type CookingAction,
} from '../../domain/cooking';
import { formatSeconds } from '../../domain/format';
import type { TimelineEntry } from '../../domain/schedule';
import { useCookingActions } from '../../hooks/useCookingActions';
import { useSheet } from '../../hooks/useSheet';
import { Banner } from '../feedback';
import { AppButton, SegmentedControl } from '../forms';
import { EqualColumns } from '../layout';
import { Sheet } from '../modals';
import { StepDetails } from './StepDetails';

interface CheckFoodSheetProps extends TimelineEntry {
  mealId: string;
  onClose: () => void;
}

const EXTRA_TIME_OPTIONS = [1, 2, 5, 10].map(minutes => ({
  value: minutes * 60,
  label: `+${minutes} min`,
}));

export function CheckFoodSheet({
  mealId,
  step,
  dish,
  onClose,
}: CheckFoodSheetProps) {
  const sheet = useSheet(onClose);
  const { dispatchAction } = useCookingActions(mealId);
  const [durationSec, setDurationSec] = useState(120);
  const stepId = step.id;
  const isStarted = step.state !== 'pending';
  const nextTimer = isStarted ? getNextTimer(step) : null;
  const applyAction = (action: CookingAction) =>
    sheet.close(() => dispatchAction(action));
  const completeStep = () => applyAction({ type: 'completeStep', stepId });

  // Opening the sheet answers the alarm, so the cook checks the food in silence.
  const dismissAlarm = useEffectEvent(
    () => isStarted && dispatchAction({ type: 'dismissAlarm', stepId }),
  );
  useEffect(() => {
    dismissAlarm();
  }, []);

  return (
    <Sheet
      controller={sheet}
      title="Check the food — is it ready?"
      footer={
        <>
          <EqualColumns>
            {isStarted ? (
              <AppButton
                variant="outline"
                label="Add time"
                onPress={() =>
                  applyAction({ type: 'addTime', stepId, durationSec })
                }
              />
            ) : (
              <AppButton
                variant="outline"
                label="Not yet"
                onPress={sheet.close}
              />
            )}
            <AppButton
              variant={nextTimer ? 'outline' : 'primary'}
              icon="check"
              label="Done"
              onPress={completeStep}
            />
          </EqualColumns>
          {nextTimer && (
            <AppButton
              icon="play"
              label="Start next timer"
              onPress={() => applyAction({ type: 'startNextTimer', stepId })}
            />
          )}
        </>
      }>
      <StepDetails
        step={step}
        dish={dish}
        startsAt={step.startedAt ?? step.plannedStart}
      />
      {nextTimer && (
        <Banner
          icon="timer-outline"
          tone="neutral"
          title={
            getCurrentTimer(step)?.endsWithFlip
              ? 'Flip it, then:'
              : 'Next timer:'
          }
          message={`${nextTimer.label}, ${formatSeconds(
            nextTimer.durationSec,
          )}`}
        />
      )}
      {isStarted && (
        <SegmentedControl
          accessibilityLabel="Time to add"
          options={EXTRA_TIME_OPTIONS}
          value={durationSec}
          onChange={setDurationSec}
        />
      )}
    </Sheet>
  );
}
