import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { formatList } from '../../domain/format';
import { getRowText, type GroceryRow } from '../../domain/grocery';
import { useGroceryActions } from '../../hooks/useGroceryActions';
import { useSheet } from '../../hooks/useSheet';
import { Banner } from '../feedback';
import { AppButton, FormTextField } from '../forms';
import { EqualColumns } from '../layout';
import { Sheet } from '../modals';
import { AppText } from '../ui';
import { itemFormSchema } from './itemFormSchema';

interface EditItemSheetProps {
  row: GroceryRow;
  onClose: () => void;
}

export function EditItemSheet({ row, onClose }: EditItemSheetProps) {
  const sheet = useSheet(onClose);
  const { editRow, deleteRow } = useGroceryActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: { text: getRowText(row) },
    resolver: yupResolver(itemFormSchema),
  });
  const saveItem = handleSubmit(({ text }) =>
    sheet.close(() => editRow(row, text)),
  );
  const secondaryAction = isConfirmingDiscard
    ? { label: 'Discard', onPress: sheet.close }
    : { label: 'Delete', onPress: () => sheet.close(() => deleteRow(row)) };

  return (
    <Sheet
      controller={sheet}
      title="Edit item"
      onDismiss={() =>
        isDirty && !isConfirmingDiscard
          ? setIsConfirmingDiscard(true)
          : sheet.close()
      }
      footer={
        <EqualColumns>
          <AppButton variant="outline" {...secondaryAction} />
          <AppButton label="Save" onPress={saveItem} />
        </EqualColumns>
      }>
      {isConfirmingDiscard && (
        <Banner isAlert icon="alert-outline" message="Save your change?" />
      )}
      <FormTextField
        control={control}
        name="text"
        label="Item"
        autoCapitalize="none"
        multiline
        numberOfLines={3}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => saveItem()}
      />
      {row.recipeTitles.length > 0 && (
        <AppText variant="detail" color="secondaryText">
          For {formatList(row.recipeTitles)}. Only your list changes.
        </AppText>
      )}
    </Sheet>
  );
}
