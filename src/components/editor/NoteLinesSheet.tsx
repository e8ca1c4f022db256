import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import type { LineList } from '../../domain/recipe/lines';
import { splitTextLines } from '../../domain/text/plainText';
import { useLineActions } from '../../hooks/useLineActions';
import { useSheet } from '../../hooks/useSheet';
import { SegmentedControl } from '../forms';
import { Sheet } from '../modals';
import { Icon, ListRow } from '../ui';

interface NoteLinesSheetProps {
  notes: string;
  onClose: () => void;
}

const LIST_OPTIONS = [
  { value: 'ingredients', label: 'To ingredients' },
  { value: 'steps', label: 'To directions' },
] as const;

export function NoteLinesSheet({ notes, onClose }: NoteLinesSheetProps) {
  const sheet = useSheet(onClose);
  const { transferNoteLine } = useLineActions();
  const [list, setList] = useState<LineList>('ingredients');
  return (
    <Sheet controller={sheet} title="Move a line from notes" holdsList>
      <SegmentedControl
        accessibilityLabel="Destination"
        options={LIST_OPTIONS}
        value={list}
        onChange={setList}
      />
      <FlashList
        data={splitTextLines(notes)}
        renderItem={({ item: text }) => (
          <ListRow
            title={text}
            trailing={<Icon name="arrow-up" color="primary" />}
            onPress={() => sheet.close(() => transferNoteLine(text, list))}
          />
        )}
      />
    </Sheet>
  );
}
