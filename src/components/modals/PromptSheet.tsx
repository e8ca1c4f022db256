import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, type StringSchema } from 'yup';

import { useSheet } from '../../hooks/useSheet';
import { AppButton, FormTextField } from '../forms';
import { Sheet } from './Sheet';

interface PromptSheetProps {
  title: string;
  label: string;
  initialText: string;
  schema: StringSchema<string>;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** Asks for one line of text. */
export function PromptSheet({
  title,
  label,
  initialText,
  schema,
  onSubmit,
  onClose,
}: PromptSheetProps) {
  const sheet = useSheet(onClose);
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: yupResolver(object({ text: schema })),
  });
  const submitText = handleSubmit(({ text }) => {
    onSubmit(text);
    sheet.close();
  });
  return (
    <Sheet
      controller={sheet}
      title={title}
      footer={<AppButton label="Save" onPress={submitText} />}>
      <FormTextField
        control={control}
        name="text"
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitText()}
      />
    </Sheet>
  );
}
