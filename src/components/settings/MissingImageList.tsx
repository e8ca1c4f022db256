import { formatCount } from '../../domain/format';
import type { MissingImages } from '../../services/transfer';
import { NameList } from './NameList';

interface MissingImageListProps {
  missingImages: readonly MissingImages[];
}

export function MissingImageList({ missingImages }: MissingImageListProps) {
  if (missingImages.length === 0) {
    return null;
  }
  return (
    <NameList
      isWarning
      title="Some images couldn't be read"
      message="These recipes were kept without them."
      entries={missingImages.map(({ recipeTitle, imageCount }) => ({
        name: recipeTitle,
        note: formatCount(imageCount, 'image'),
      }))}
    />
  );
}
