import { useState } from 'react';

import { IllustratedMessage } from '../feedback';
import { AppButton } from '../forms';
import { AddRecipeSheet } from '../recipe/AddRecipeSheet';
import { Card } from '../ui';

interface EmptyDayCardProps {
  hasNoRecipes: boolean;
  onPlan: () => void;
}

export function EmptyDayCard({ hasNoRecipes, onPlan }: EmptyDayCardProps) {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Card>
      <IllustratedMessage
        artwork="dinner"
        title="No dinner planned. Pick recipes to start."
        message={
          hasNoRecipes
            ? 'Choose a dinner time, and Suppertide says when to start each step.'
            : undefined
        }
      />
      {hasNoRecipes && (
        <AppButton
          icon="book-plus-outline"
          label="Add your first recipe"
          onPress={() => setIsAdding(true)}
        />
      )}
      <AppButton
        variant={hasNoRecipes ? 'outline' : 'primary'}
        icon="plus"
        label="Plan a dinner"
        onPress={onPlan}
      />
      {isAdding && <AddRecipeSheet onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
