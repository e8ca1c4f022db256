import { formatCount } from '../../domain/format';
import { findConflicts, getServeTime, type Meal } from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { Banner } from '../feedback';
import { describeConflict } from './describeConflict';

interface ConflictBannersProps {
  meal: Meal;
  onResolve: () => void;
}

const KIND_ICONS = {
  ovens: 'stove',
  hands: 'hand-back-right-outline',
} as const;

/** Names the first conflict of each kind. The first banner offers to resolve them all. */
export function ConflictBanners({ meal, onResolve }: ConflictBannersProps) {
  const { formatTimeWithDay } = useDateFormats();
  const conflicts = findConflicts(meal);
  const firstConflicts = conflicts.filter(
    conflict =>
      conflict === conflicts.find(({ kind }) => kind === conflict.kind),
  );
  return firstConflicts.map((conflict, index) => {
    const { title, message } = describeConflict(
      conflict,
      meal,
      formatTimeWithDay(conflict.start, getServeTime(meal)),
    );
    const otherCount =
      conflicts.filter(({ kind }) => kind === conflict.kind).length - 1;
    return (
      <Banner
        key={conflict.kind}
        icon={KIND_ICONS[conflict.kind]}
        title={title}
        message={
          otherCount > 0
            ? `${message} ${formatCount(
                otherCount,
                'more clash',
                'more clashes',
              )} later.`
            : message
        }
        action={
          index === 0 ? { label: 'Fix it', onPress: onResolve } : undefined
        }
      />
    );
  });
}
