import { memo } from 'react';

import type { Meal } from '../../domain/schedule';
import { Column, SectionTitle } from '../layout';
import { ConflictBanners } from '../meal/ConflictBanners';
import { MealChart } from '../meal/MealChart';
import type { CookingSheet } from './cookingSheet';

interface MealOverviewProps {
  meal: Meal;
  onOpenSheet: (sheet: CookingSheet) => void;
}

export const MealOverview = memo(function MealOverviewView({
  meal,
  onOpenSheet,
}: MealOverviewProps) {
  return (
    <Column>
      <SectionTitle title="At a glance" />
      <MealChart meal={meal} />
      <ConflictBanners
        meal={meal}
        onResolve={() => onOpenSheet({ name: 'conflicts' })}
      />
    </Column>
  );
});
