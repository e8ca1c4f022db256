import type { LineList } from '../../domain/recipe/lines';
import { useLineActions } from '../../hooks/useLineActions';
import { useLineForm } from '../../hooks/useLineForm';
import { useSheet } from '../../hooks/useSheet';
import { AppButton } from '../forms';
import { Sheet } from '../modals';
import { LineFields } from './LineFields';

interface NewLineSheetProps {
  list: LineList;
  freeLineCount: number;
  onClose: () => void;
}

export function NewLineSheet({
  list,
  freeLineCount,
  onClose,
}: NewLineSheetProps) {
  const sheet = useSheet(onClose);
  const { addLines } = useLineActions();
  const { control, handleSubmit } = useLineForm(
    { text: '', heading: '' },
    freeLineCount,
  );
  // Dismissing also submits, so that typed text is never lost.
  const submitLines = handleSubmit(({ text, heading }) =>
    sheet.close(() => addLines(list, text, heading)),
  );
  return (
    <Sheet
      controller={sheet}
      title={list === 'steps' ? 'Add step' : 'Add ingredient'}
      onDismiss={() => submitLines()}
      footer={<AppButton label="Add" onPress={submitLines} />}>
      <LineFields
        control={control}
        list={list}
        autoFocus
        placeholder="One on each line"
      />
    </Sheet>
  );
}
