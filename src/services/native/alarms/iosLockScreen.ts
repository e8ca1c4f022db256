import type { LockScreen } from '../../alarms';
import { getNativeModule } from '../nativeModules';

/** A Live Activity is at most 160 points tall. */
const MAX_COUNTDOWN_COUNT = 3;
/** Keeps the state under ActivityKit's limit of 4 KB. */
const MAX_LABEL_LENGTH = 60;

// Slicing by code point avoids a lone surrogate, which Swift's JSON decoder rejects.
const truncateLabel = (label: string) =>
  [...label].slice(0, MAX_LABEL_LENGTH).join('');

export const iosLockScreen: LockScreen = {
  setContent({ countdowns, nextStep }) {
    const liveActivity = getNativeModule('LiveActivity');
    if (countdowns.length === 0 && !nextStep) {
      return liveActivity.endActivity();
    }
    const visibleCountdowns = countdowns.slice(0, MAX_COUNTDOWN_COUNT);
    return liveActivity.updateActivity(
      JSON.stringify({
        countdowns: visibleCountdowns.map(({ label, dishTitle, endsAt }) => ({
          label: truncateLabel(label),
          dishTitle: truncateLabel(dishTitle),
          endsAt,
        })),
        hiddenCountdownCount: countdowns.length - visibleCountdowns.length,
        nextStep: nextStep && {
          label: truncateLabel(nextStep.label),
          at: nextStep.at,
        },
      }),
    );
  },
};
