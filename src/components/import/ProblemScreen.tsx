import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IllustratedMessage, type ArtworkName } from '../feedback';
import { AppButton } from '../forms';
import { EqualColumns, Screen } from '../layout';

interface ProblemAction {
  label: string;
  onPress: () => void;
}

interface ProblemScreenProps {
  header: ReactNode;
  artwork?: ArtworkName;
  /** Announced to a screen reader when it appears. */
  title: string;
  message: string;
  primaryAction: ProblemAction;
  secondaryAction?: ProblemAction;
  children?: ReactNode;
}

/** The actions are pinned, so that they stay visible with large text and in landscape. */
export function ProblemScreen({
  header,
  artwork = 'problem',
  primaryAction,
  secondaryAction,
  ...messageProps
}: ProblemScreenProps) {
  useAnnouncement(messageProps.title);
  return (
    <Screen
      header={header}
      footer={
        <EqualColumns>
          {secondaryAction && (
            <AppButton variant="outline" {...secondaryAction} />
          )}
          <AppButton {...primaryAction} />
        </EqualColumns>
      }>
      <IllustratedMessage artwork={artwork} {...messageProps} />
    </Screen>
  );
}
