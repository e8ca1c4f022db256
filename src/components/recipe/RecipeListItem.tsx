import { memo } from 'react';

import { needsReview } from '../../domain/recipe/needsReview';
import type { Recipe } from '../../domain/recipe/types';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createStylesHook, radii, spacing } from '../../theme';
import { Column, Row } from '../layout';
import { AppText, Badge, Icon, Touchable } from '../ui';
import { DishPicture } from './DishPicture';
import { getRecipeFacts } from './recipeFacts';

interface RecipeListItemProps {
  recipe: Recipe;
  isSelected: boolean;
  onOpen: (recipeId: string) => void;
}

export const RecipeListItem = memo(function RecipeListItemView({
  recipe,
  isSelected,
  onOpen,
}: RecipeListItemProps) {
  const styles = useStyles();
  const { isStacked } = useWindowLayout();
  const facts = getRecipeFacts(recipe);
  const badges = needsReview(recipe) ? ['Needs review'] : [];
  return (
    <Touchable
      accessibilityLabel={[
        recipe.title,
        ...facts.map(fact => fact.text),
        ...badges,
      ].join(', ')}
      onPress={() => onOpen(recipe.id)}
      style={[styles.card, isSelected && styles.selected]}>
      <Column gap="xs" fills style={styles.text}>
        <AppText weight="semibold" numberOfLines={isStacked ? 4 : 2}>
          {recipe.title}
        </AppText>
        <Row wraps style={styles.facts}>
          {facts.map(({ icon, text }) => (
            <Row key={icon} gap="xs">
              <Icon name={icon} size={16} color="secondaryText" />
              <AppText variant="detail" color="secondaryText">
                {text}
              </AppText>
            </Row>
          ))}
        </Row>
        {badges.map(label => (
          <Badge key={label} label={label} tone="warning" />
        ))}
      </Column>
      <DishPicture
        dish={recipe}
        iconSize={isStacked ? 28 : 40}
        style={isStacked ? styles.narrowPicture : styles.picture}
      />
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    minHeight: 100,
    marginBottom: 12,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  text: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  facts: { columnGap: spacing.md, rowGap: 0 },
  picture: { width: 104 },
  narrowPicture: { width: 48 },
}));
