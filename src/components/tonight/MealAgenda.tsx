import type { Meal } from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import type { Tonight } from '../../hooks/useTonight';
import { createStylesHook, radii, spacing } from '../../theme';
import { CorruptRowsNotice } from '../app/CorruptRowsNotice';
import { AppButton } from '../forms';
import { Column, PaneList, SectionTitle } from '../layout';
import { AdvancePrepList } from '../meal/AdvancePrepList';
import { MealRow } from '../meal/MealRow';
import { hasAdvancePrep } from '../meal/mealText';
import { TabHeader } from '../navigation';
import { DishStarts } from './DishStarts';
import { EmptyDayCard } from './EmptyDayCard';
import { NextMealCard } from './NextMealCard';
import { WeekStrip } from './WeekStrip';

interface MealAgendaProps {
  tonight: Tonight;
}

const listUnderHeading = (heading: string, meals: Meal[]) =>
  meals.map((meal, index) => ({ meal, heading: index === 0 ? heading : null }));

/** The week, the selected day's meals, and below them the later and past meals. */
export function MealAgenda({ tonight }: MealAgendaProps) {
  const styles = useStyles();
  const { formatLongDate } = useDateFormats();
  const { dayMeals, laterMeals, pastMeals, openMeal, planDinner } = tonight;
  return (
    <PaneList
      data={[
        ...listUnderHeading('Later', laterMeals),
        ...listUnderHeading('Past meals', pastMeals),
      ]}
      keyExtractor={({ meal }) => meal.id}
      ListHeaderComponent={
        <Column gap="md">
          <TabHeader title="Tonight" overline={formatLongDate(tonight.today)} />
          <CorruptRowsNotice />
          <WeekStrip
            week={tonight.week}
            selectedDay={tonight.selectedDay}
            onSelect={tonight.selectDay}
          />
          {dayMeals.map(meal => (
            <Column key={meal.id}>
              <NextMealCard meal={meal} onPress={() => openMeal(meal)} />
              {hasAdvancePrep(meal) && <AdvancePrepList meal={meal} />}
              <DishStarts meal={meal} />
            </Column>
          ))}
          {dayMeals.length === 0 ? (
            <EmptyDayCard
              hasNoRecipes={tonight.hasNoRecipes}
              onPlan={planDinner}
            />
          ) : (
            <AppButton
              variant="outline"
              icon="plus"
              label="Plan a dinner"
              onPress={planDinner}
            />
          )}
        </Column>
      }
      renderItem={({ item: { meal, heading } }) => (
        <Column style={heading ? styles.firstRow : styles.row}>
          {heading && <SectionTitle title={heading} />}
          <MealRow
            meal={meal}
            style={styles.card}
            onPress={() => openMeal(meal)}
          />
        </Column>
      )}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  firstRow: { paddingTop: spacing.lg },
  row: { paddingTop: spacing.sm },
  card: {
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
