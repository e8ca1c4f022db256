import {
  Image,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { RecipeColor } from '../../domain/recipe/colors';
import { useServices } from '../../hooks/useServices';
import { radii, SWATCHES } from '../../theme';
import { Icon } from '../ui';
import { getDishIcon } from './dishIcons';

interface DishPictureProps {
  dish: { title: string; color: RecipeColor; photoName?: string | null };
  iconSize?: number;
  /** Replaces the default, a 44-point rounded tile. */
  style?: StyleProp<ViewStyle>;
}

/** The recipe's photo over its color and icon, which remain if the photo fails to load. */
export function DishPicture({
  dish,
  iconSize = 24,
  style = styles.tile,
}: DishPictureProps) {
  const { components, imageStore } = useServices();
  return (
    <components.Gradient
      colors={[SWATCHES[dish.color].highlight, dish.color]}
      style={[styles.picture, style]}>
      <Icon name={getDishIcon(dish.title)} size={iconSize} color="onImage" />
      {dish.photoName ? (
        <Image
          aria-hidden
          source={{ uri: imageStore.getUri(dish.photoName) }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </components.Gradient>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tile: { width: 44, height: 44, borderRadius: radii.tile },
});
