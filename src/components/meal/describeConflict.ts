import type { Conflict, Meal } from '../../domain/schedule';
import { formatList } from '../../domain/format';
import { formatOvenTemperature } from '../../domain/recipe/ovenTemperature';

const NUMBER_WORDS = ['Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight'];

const formatNumberWord = (count: number) =>
  NUMBER_WORDS[count - 2] ?? String(count);

/** `startLabel` is the formatted start of `conflict`. */
export function describeConflict(
  { kind, entries, temperaturesF }: Conflict,
  meal: Meal,
  startLabel: string,
) {
  if (kind === 'hands') {
    const labels = formatList(entries.map(({ step }) => `“${step.label}”`));
    const need = meal.cookCount === 1 ? 'your hands' : 'a cook';
    return {
      title: `${formatNumberWord(entries.length)} jobs at ${startLabel}.`,
      message: `${labels} ${
        entries.length === 2 ? 'both' : 'all'
      } need ${need}.`,
    };
  }
  const needs = entries.flatMap(({ step, dish }) =>
    step.ovenTemperatureF
      ? [
          `${dish.title} needs ${formatOvenTemperature(
            step.ovenTemperatureF,
            meal.steps,
          )}`,
        ]
      : [],
  );
  return {
    title: `${formatNumberWord(
      temperaturesF.length,
    )} oven temperatures at ${startLabel}.`,
    message: `${formatList([...new Set(needs)])}.`,
  };
}
