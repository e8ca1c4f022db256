import { useSheet } from '../../hooks/useSheet';
import { AppButton } from '../forms';
import { EqualColumns } from '../layout';
import { AppText } from '../ui';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const sheet = useSheet(onClose);
  return (
    <Sheet
      controller={sheet}
      title={title}
      footer={
        <EqualColumns>
          <AppButton
            variant="outline"
            label={cancelLabel}
            onPress={sheet.close}
          />
          <AppButton
            label={confirmLabel}
            onPress={() => sheet.close(onConfirm)}
          />
        </EqualColumns>
      }>
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
