import { StyleSheet } from 'react-native';

import type { Recipe } from '../../domain/recipe/types';
import { useRecipePhoto } from '../../hooks/useRecipePhoto';
import { radii } from '../../theme';
import { AppButton } from '../forms';
import { Column, EqualColumns, SectionTitle } from '../layout';
import { DishPicture } from '../recipe/DishPicture';

interface PhotoFieldProps {
  recipe: Recipe;
}

export function PhotoField({ recipe }: PhotoFieldProps) {
  const { choosePhoto, removePhoto } = useRecipePhoto();
  const hasPhoto = recipe.photoName !== null;
  return (
    <Column>
      <SectionTitle title="Photo" />
      {hasPhoto && <DishPicture dish={recipe} style={styles.picture} />}
      <EqualColumns>
        <AppButton
          variant="neutral"
          icon="image-outline"
          label={hasPhoto ? 'Change' : 'Add a photo'}
          accessibilityLabel={hasPhoto ? 'Change photo' : undefined}
          onPress={choosePhoto}
        />
        {hasPhoto && (
          <AppButton
            variant="neutral"
            icon="trash-can-outline"
            label="Remove"
            accessibilityLabel="Remove photo"
            onPress={removePhoto}
          />
        )}
      </EqualColumns>
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2, borderRadius: radii.card },
});
