import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { object, string } from 'yup';

import { AppButton } from '../../components/forms';
import { LinkField } from '../../components/import/LinkField';
import { LinkStatus } from '../../components/import/LinkStatus';
import { Screen } from '../../components/layout';
import { ConfirmSheet } from '../../components/modals';
import { TopBar } from '../../components/navigation';
import { findLink } from '../../domain/import/link';
import { useImportLeaveGuard } from '../../hooks/useImportLeaveGuard';
import { useLinkImport, type LinkImportState } from '../../hooks/useLinkImport';
import type { RootScreenProps } from '../../navigation/routes';

const NO_LINK_MESSAGE =
  "There's no link here. Enter one like example.com/lemon-cake.";

/** Its output is the link that the text contains. */
const LINK_SCHEMA = object({
  text: string()
    .transform((text: string) => findLink(text) ?? '')
    .required(NO_LINK_MESSAGE),
});

export function LinkImportScreen({
  route,
  navigation,
}: RootScreenProps<'LinkImport'>) {
  const { state: importState, startImport, cancelImport } = useLinkImport();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { text: route.params?.url ?? '' },
    resolver: yupResolver(LINK_SCHEMA),
  });
  const text = useWatch({ control, name: 'text' });
  const [submittedText, setSubmittedText] = useState('');
  const isEdited = text !== submittedText;
  const leaveQuestion = useImportLeaveGuard({
    hasInput: isEdited && text.trim() !== '',
  });
  // An outcome describes the submitted link, so an edit hides it.
  const state: LinkImportState = isEdited ? { status: 'idle' } : importState;

  const submitLink = handleSubmit(({ text: url }) => {
    Keyboard.dismiss();
    setSubmittedText(text);
    void startImport({ url });
  });

  const footer =
    state.status === 'loading' ? (
      <AppButton variant="outline" label="Cancel" onPress={cancelImport} />
    ) : (
      state.status === 'idle' && (
        <AppButton label="Continue" onPress={submitLink} />
      )
    );

  return (
    <Screen
      header={
        <TopBar
          title="Import a link"
          leaveKind="close"
          onLeave={navigation.goBack}
        />
      }
      footer={footer}>
      <LinkField
        control={control}
        isDisabled={state.status === 'loading'}
        onReplaceText={newText =>
          reset({ text: newText }, { keepDefaultValues: true })
        }
        onSubmit={submitLink}
      />
      <LinkStatus state={state} onImport={startImport} />
      {leaveQuestion && (
        <ConfirmSheet
          title="Discard this link?"
          message="It hasn't been imported."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          {...leaveQuestion}
        />
      )}
    </Screen>
  );
}
