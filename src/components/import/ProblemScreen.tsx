import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IllustratedMessage, type ArtworkName } from '../feedback';
import { Screen } from '../layout';

interface ProblemScreenProps {
  header: ReactNode;
  artwork?: ArtworkName;
  /** Announced to a screen reader when it appears. */
  title: string;
  message: string;
  /** What to do next. */
  children: ReactNode;
}

export function ProblemScreen({
  header,
  artwork = 'problem',
  ...messageProps
}: ProblemScreenProps) {
  useAnnouncement(messageProps.title);
  return (
    <Screen header={header}>
      <IllustratedMessage artwork={artwork} {...messageProps} />
    </Screen>
  );
}
