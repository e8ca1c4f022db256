import { Image } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { createStylesHook, radii } from '../../theme';
import { Column, Row, SectionTitle } from '../layout';
import { Touchable } from '../ui';
import { useEditorContext } from './editorContext';

export function SourceImageList() {
  const styles = useStyles();
  const { imageStore } = useServices();
  const { sourceImages, openSheet } = useEditorContext();
  if (sourceImages.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionTitle title="Original" />
      <Row wraps>
        {sourceImages.map(({ name }, imageIndex) => (
          <Touchable
            key={name}
            accessibilityLabel={`View original page ${imageIndex + 1}`}
            onPress={() => openSheet({ type: 'sourceImage', imageIndex })}>
            <Image
              aria-hidden
              source={{ uri: imageStore.getUri(name) }}
              resizeMethod="resize"
              style={styles.thumbnail}
            />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  thumbnail: {
    width: 96,
    height: 96,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
}));
