import type { ReactNode } from 'react';

import type { ActionPreview } from '../../domain/cooking';
import { useSheet } from '../../hooks/useSheet';
import { AppButton } from '../forms';
import { EqualColumns } from '../layout';
import { Sheet } from '../modals';
import { PlanChangePreview } from './PlanChangePreview';

interface PlanChangeSheetProps {
  title: string;
  preview: ActionPreview;
  /** Runs after the sheet has closed, so the preview does not change as it leaves. */
  onApply: () => void;
  onClose: () => void;
  /** Controls or notes above the preview. */
  children?: ReactNode;
}

/** Lists exactly what would move, and changes nothing before Apply. */
export function PlanChangeSheet({
  title,
  preview,
  onApply,
  onClose,
  children,
}: PlanChangeSheetProps) {
  const sheet = useSheet(onClose);
  return (
    <Sheet
      controller={sheet}
      title={title}
      footer={
        <EqualColumns>
          <AppButton variant="outline" label="Cancel" onPress={sheet.close} />
          <AppButton
            label="Apply"
            isDisabled={!preview.hasChanges}
            onPress={() => sheet.close(onApply)}
          />
        </EqualColumns>
      }>
      {children}
      <PlanChangePreview preview={preview} />
    </Sheet>
  );
}
