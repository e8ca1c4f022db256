import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { SourceImage } from '../../domain/recipe/types';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { radii } from '../../theme';
import { Stepper } from '../forms';
import { Sheet } from '../modals';

interface SourceImageSheetProps {
  images: readonly SourceImage[];
  initialIndex: number;
  onClose: () => void;
}

export function SourceImageSheet({
  images,
  initialIndex,
  onClose,
}: SourceImageSheetProps) {
  const sheet = useSheet(onClose);
  const { imageStore } = useServices();
  const [pageNumber, setPageNumber] = useState(initialIndex + 1);
  const image = images[pageNumber - 1];
  return (
    <Sheet
      controller={sheet}
      title="Original"
      footer={
        images.length > 1 && (
          <Stepper
            accessibilityLabel="page number"
            value={pageNumber}
            min={1}
            max={images.length}
            formatValue={value => `Page ${value} of ${images.length}`}
            onChange={setPageNumber}
          />
        )
      }>
      {image && (
        <Image
          accessible
          aria-label={`Original page ${pageNumber}`}
          source={{ uri: imageStore.getUri(image.name) }}
          style={[styles.image, { aspectRatio: image.width / image.height }]}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radii.control },
});
