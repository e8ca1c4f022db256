import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useGroceryActions } from '../../hooks/useGroceryActions';
import { FormTextField, IconButton } from '../forms';
import { itemFormSchema } from './itemFormSchema';

export function NewItemField() {
  const { addTypedItem } = useGroceryActions();
  const { control, handleSubmit, reset, watch } = useForm({
    defaultValues: { text: '' },
    resolver: yupResolver(itemFormSchema),
  });
  const isBlank = watch('text').trim() === '';
  const submitItem = handleSubmit(({ text }) => {
    addTypedItem(text);
    reset();
  });
  return (
    <FormTextField
      control={control}
      name="text"
      label="Type an item"
      isLabelHidden
      placeholder="Type an item"
      icon="basket-plus-outline"
      autoCapitalize="none"
      returnKeyType="done"
      // The keyboard stays open for the next item; Return on a blank field closes it.
      submitBehavior={isBlank ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={() => (isBlank ? reset() : submitItem())}
      trailing={
        !isBlank && (
          <IconButton
            icon="plus-circle"
            color="primary"
            accessibilityLabel="Add item"
            onPress={submitItem}
          />
        )
      }
    />
  );
}
