import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { GrocerySection } from '../../domain/grocery';
import { spacing } from '../../theme';
import { Row } from '../layout';
import { AppText } from '../ui';
import { RemoveRecipeButton } from './RemoveRecipeButton';

interface GrocerySectionHeaderProps {
  section: GrocerySection;
}

function GrocerySectionHeaderView({ section }: GrocerySectionHeaderProps) {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="heading" fills>
        {section.title}
      </AppText>
      {section.recipeId !== null && <RemoveRecipeButton section={section} />}
    </Row>
  );
}

export const GrocerySectionHeader = memo(
  GrocerySectionHeaderView,
  // The header does not read `rows`.
  (previous, next) =>
    previous.section.key === next.section.key &&
    previous.section.title === next.section.title,
);

const styles = StyleSheet.create({
  header: { minHeight: 32, marginTop: spacing.md },
});
