import { View } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { AppText, ListRow, type IconName } from '../ui';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  message?: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, message, items, onClose }: MenuSheetProps) {
  const sheet = useSheet(onClose);
  return (
    <Sheet controller={sheet} title={title}>
      {message ? <AppText color="secondaryText">{message}</AppText> : null}
      <View>
        {items.map(({ onSelect, ...item }, index) => (
          <ListRow
            key={index}
            {...item}
            trailing={null}
            onPress={() => sheet.close(onSelect)}
          />
        ))}
      </View>
    </Sheet>
  );
}
