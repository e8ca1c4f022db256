import { useSheet } from '../../hooks/useSheet';
import { Banner } from '../feedback';
import { AppButton } from '../forms';
import { EqualColumns } from '../layout';
import { Sheet } from '../modals';
import { AppText } from '../ui';

interface DeleteDataSheetProps {
  /** Both run after the sheet has closed. */
  onDelete: () => void;
  onBackUp: () => void;
  onClose: () => void;
}

export function DeleteDataSheet({
  onDelete,
  onBackUp,
  onClose,
}: DeleteDataSheetProps) {
  const sheet = useSheet(onClose);
  return (
    <Sheet
      controller={sheet}
      title="Delete all data?"
      footer={
        <EqualColumns>
          <AppButton variant="outline" label="Cancel" onPress={sheet.close} />
          <AppButton
            label="Delete everything"
            onPress={() => sheet.close(onDelete)}
          />
        </EqualColumns>
      }>
      <AppText color="secondaryText">
        This deletes every recipe, photo and meal, your grocery list and your
        settings, and stops any timers. It can't be undone.
      </AppText>
      <Banner
        icon="alert-outline"
        message="Without a backup, this phone has the only copy."
        action={{
          label: 'Back up first',
          onPress: () => sheet.close(onBackUp),
        }}
      />
    </Sheet>
  );
}
