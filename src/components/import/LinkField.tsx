import { useWatch, type Control } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useToast';
import { AppButton, FormTextField, IconButton } from '../forms';
import { Column } from '../layout';

interface LinkFieldProps {
  control: Control<{ text: string }>;
  isDisabled: boolean;
  onReplaceText: (text: string) => void;
  onSubmit: () => void;
}

export function LinkField({
  control,
  isDisabled,
  onReplaceText,
  onSubmit,
}: LinkFieldProps) {
  const { device } = useServices();
  const showToast = useShowToast();
  const isEmpty = useWatch({ control, name: 'text' }) === '';

  async function pasteText() {
    const text = await device.readClipboardText().catch(() => '');
    if (text.trim()) {
      // A single-line field would join the link to the next line of shared text.
      onReplaceText(text.trim().replace(/\s+/g, ' '));
    } else {
      showToast({ tone: 'warning', message: 'Copy a link first.' });
    }
  }

  return (
    <Column>
      <FormTextField
        control={control}
        name="text"
        label="Recipe link"
        placeholder="https://"
        icon="link-variant"
        inputMode="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        readOnly={isDisabled}
        onSubmitEditing={() => onSubmit()}
        trailing={
          !isEmpty && (
            <IconButton
              icon="close-circle-outline"
              accessibilityLabel="Clear link"
              color="secondaryText"
              isDisabled={isDisabled}
              onPress={() => onReplaceText('')}
            />
          )
        }
      />
      {isEmpty && (
        <AppButton
          variant="neutral"
          icon="content-paste"
          label="Paste from clipboard"
          onPress={pasteText}
        />
      )}
    </Column>
  );
}
