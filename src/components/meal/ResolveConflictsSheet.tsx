import { useState } from 'react';

import type { CookingAction } from '../../domain/cooking';
import { getServeTime, type Meal } from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { usePlanChange } from '../../hooks/usePlanChange';
import { Banner } from '../feedback';
import { describeConflict } from './describeConflict';
import { PlanChangeSheet } from './PlanChangeSheet';

interface ResolveConflictsSheetProps {
  meal: Meal;
  onClose: () => void;
}

const MAX_LISTED_CONFLICT_COUNT = 2;

export function ResolveConflictsSheet({
  meal,
  onClose,
}: ResolveConflictsSheetProps) {
  const { formatTimeWithDay } = useDateFormats();
  const [action, setAction] = useState<CookingAction>({
    type: 'resolveConflicts',
  });
  const { preview, applyChange } = usePlanChange(meal, action);
  const { remainingConflicts, laterServeTime } = preview;
  const formatTime = (time: number) =>
    formatTimeWithDay(time, getServeTime(meal));
  return (
    <PlanChangeSheet
      title="Fix it"
      preview={preview}
      onApply={applyChange}
      onClose={onClose}>
      {!preview.hasChanges && laterServeTime === null && (
        <Banner
          icon="information-outline"
          tone="neutral"
          message="No step can start any earlier. Ask for a hand, or use Running late to make room."
        />
      )}
      {laterServeTime !== null ? (
        <Banner
          icon="clock-alert-outline"
          message="There isn't time to fix everything before dinner."
          action={{
            label: `Fix it all, serve at ${formatTime(laterServeTime)}`,
            onPress: () => setAction({ type: 'resolveConflictsWithDelay' }),
          }}
        />
      ) : null}
      {remainingConflicts
        .slice(0, MAX_LISTED_CONFLICT_COUNT)
        .map((conflict, index) => {
          const { title, message } = describeConflict(
            conflict,
            meal,
            formatTime(conflict.start),
          );
          return (
            <Banner
              key={index}
              icon="alert-outline"
              title={`Still left: ${title}`}
              message={message}
            />
          );
        })}
    </PlanChangeSheet>
  );
}
