import { useImportOptions } from '../../hooks/useImportOptions';
import { MenuSheet } from '../modals';

interface AddRecipeSheetProps {
  onClose: () => void;
}

export function AddRecipeSheet({ onClose }: AddRecipeSheetProps) {
  return (
    <MenuSheet
      title="Add a recipe"
      items={useImportOptions()}
      onClose={onClose}
    />
  );
}
