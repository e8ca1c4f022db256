import { atom, useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getStepStatus } from '../domain/cooking';
import { getTimeline, type StepStatus } from '../domain/schedule';
import { activeMealsAtom, statusTimeAtom } from '../store';

const ANNOUNCED_STATUSES: Partial<Record<StepStatus, string>> = {
  due: 'Time to start',
  awaitingCheck: 'Timer finished',
  done: 'Done',
};

const announcementsAtom = atom(get =>
  get(activeMealsAtom)
    .flatMap(getTimeline)
    .flatMap(({ step, dish }) => {
      const prefix =
        ANNOUNCED_STATUSES[getStepStatus(step, get(statusTimeAtom))];
      return prefix
        ? [`${prefix}: ${step.label}, ${dish.title}, step ${step.number}.`]
        : [];
    }),
);

/** Tells a screen reader when a step becomes due, rings or is done. Ticks are never announced. */
export function useStepAnnouncements(): void {
  const announcements = useAtomValue(announcementsAtom);
  const previousRef = useRef(announcements);
  useEffect(() => {
    const added = announcements.filter(
      text => !previousRef.current.includes(text),
    );
    previousRef.current = announcements;
    if (added.length > 0) {
      AccessibilityInfo.announceForAccessibility(added.join(' '));
    }
  }, [announcements]);
}
