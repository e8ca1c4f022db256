import { formatMinutes } from '../../domain/format';
import type { Recipe } from '../../domain/recipe/types';
import { getTotalMinutes } from '../../domain/schedule';
import type { IconName } from '../ui';

export interface RecipeFact {
  icon: IconName;
  text: string;
}

/** The total time and the servings, each omitted when unknown. */
export function getRecipeFacts({
  steps,
  listedServings,
}: Recipe): RecipeFact[] {
  const totalMinutes = getTotalMinutes(steps);
  const facts: RecipeFact[] = [];
  if (totalMinutes > 0) {
    facts.push({ icon: 'clock-outline', text: formatMinutes(totalMinutes) });
  }
  if (listedServings !== null) {
    facts.push({
      icon: 'account-multiple-outline',
      text: `Serves ${listedServings}`,
    });
  }
  return facts;
}
