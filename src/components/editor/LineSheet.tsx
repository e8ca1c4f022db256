import { useRef } from 'react';

import { countFreeLines } from '../../domain/recipe/formSchemas';
import {
  findLineIndex,
  getHeading,
  type LineReference,
} from '../../domain/recipe/lines';
import type { Recipe } from '../../domain/recipe/types';
import { splitTextLines } from '../../domain/text/plainText';
import { useLineActions } from '../../hooks/useLineActions';
import { useLineForm } from '../../hooks/useLineForm';
import { useSheet } from '../../hooks/useSheet';
import { AppButton } from '../forms';
import { Sheet } from '../modals';
import { LineFields } from './LineFields';
import { LineMenu } from './LineMenu';
import { SourceCrop } from './SourceCrop';

interface LineSheetProps {
  recipe: Recipe;
  reference: LineReference;
  focusesText?: boolean;
  onClose: () => void;
}

/** Edits one line. Every way of closing it keeps the typed text. */
export function LineSheet({
  recipe,
  reference,
  focusesText,
  onClose,
}: LineSheetProps) {
  const sheet = useSheet(onClose);
  const { saveLine, deleteLine } = useLineActions();
  const cursorIndexRef = useRef(0);
  const { list } = reference;
  const index = findLineIndex(recipe, reference);
  const line = recipe[list][index];
  const region = line?.sourceRegion;
  const image = region && recipe.sourceImages[region.imageIndex];
  const { control, handleSubmit, getValues, setValue, setError } = useLineForm(
    { text: line?.text ?? '', heading: getHeading(recipe[list], index) },
    countFreeLines(recipe) + 1,
  );

  function submitLine(afterSave?: () => void) {
    void handleSubmit(({ text, heading }) =>
      sheet.close(() => {
        if (text.trim() === '') {
          deleteLine(reference);
        } else {
          saveLine(reference, text, heading);
          afterSave?.();
        }
      }),
    )();
  }

  function splitAtCursor() {
    const text = getValues('text');
    const cursorIndex = cursorIndexRef.current;
    const splitText = `${text.slice(0, cursorIndex)}\n${text.slice(
      cursorIndex,
    )}`;
    if (splitTextLines(splitText).length > 1) {
      setValue('text', splitText);
      submitLine();
    } else {
      setError(
        'text',
        { message: 'Tap the text where it should split, then Split again.' },
        { shouldFocus: true },
      );
    }
  }

  return (
    <Sheet
      controller={sheet}
      title={list === 'steps' ? `Edit step ${index + 1}` : 'Edit ingredient'}
      onDismiss={() => submitLine()}
      footer={<AppButton label="Done" onPress={submitLine} />}>
      {image && <SourceCrop image={image} region={region} />}
      <LineFields
        control={control}
        list={list}
        autoFocus={focusesText}
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.start;
        }}
      />
      <LineMenu
        reference={reference}
        index={index}
        isLast={index === recipe[list].length - 1}
        onSelect={submitLine}
        onSplit={splitAtCursor}
        onDelete={() => sheet.close(() => deleteLine(reference))}
      />
    </Sheet>
  );
}
