import {
  getLanes,
  getServeTime,
  type Lane,
  type Meal,
} from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useStoredRecipe } from '../../hooks/useRecipeLibrary';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useWindowLayout } from '../../hooks/useWindowLayout';

import type { Timestamp } from '../../domain/time';
import { Column } from '../layout';
import { DishPicture } from '../recipe/DishPicture';
import { AppText, ListRow } from '../ui';

interface DishStartsProps {
  meal: Meal;
}

interface DishStartProps {
  lane: Lane;
  serveTime: Timestamp;
}

function DishStart({ lane: { dish, segments }, serveTime }: DishStartProps) {
  const { navigate } = useStackNavigation();
  const { isStacked } = useWindowLayout();
  const { formatTimeWithDay } = useDateFormats();
  const photoName = useStoredRecipe(dish.recipeId)?.photoName;
  const startLabel = formatTimeWithDay(
    segments[0]?.step.plannedStart ?? serveTime,
    serveTime,
  );
  return (
    <ListRow
      title={dish.title}
      description={isStacked ? startLabel : undefined}
      aria-label={`${dish.title}, ${startLabel} start`}
      leading={<DishPicture dish={{ ...dish, photoName }} />}
      trailing={
        !isStacked && (
          <AppText variant="detail" color="secondaryText" isTabular>
            {startLabel}
          </AppText>
        )
      }
      onPress={() => navigate('Recipe', { recipeId: dish.recipeId })}
    />
  );
}

export function DishStarts({ meal }: DishStartsProps) {
  return (
    <Column gap="none">
      {getLanes(meal).map(lane => (
        <DishStart
          key={lane.dish.recipeId}
          lane={lane}
          serveTime={getServeTime(meal)}
        />
      ))}
    </Column>
  );
}
