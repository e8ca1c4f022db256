import { formatList } from '../../domain/format';
import type { ReplaceQuestion } from '../../hooks/useAddToGroceryList';
import { MenuSheet } from '../modals';

export function ReplaceItemsSheet({
  recipeTitles,
  onReplace,
  onAdd,
  onClose,
}: ReplaceQuestion) {
  return (
    <MenuSheet
      title="Already on your list"
      message={`Your list has the ingredients of ${formatList(recipeTitles)}.`}
      items={[
        {
          title: 'Replace',
          description: 'Shop for these servings instead',
          icon: 'swap-horizontal',
          onSelect: onReplace,
        },
        {
          title: 'Add again',
          description: 'Shop for both',
          icon: 'plus',
          onSelect: onAdd,
        },
      ]}
      onClose={onClose}
    />
  );
}
