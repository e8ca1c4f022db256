import type { ReactNode } from 'react';

import { useLoadStatus } from '../../hooks/useStorageStatus';
import { AppButton } from '../forms';
import { FailureView } from './FailureView';

interface LoadGateProps {
  children: ReactNode;
}

/** Renders `children` only after a successful read, so an empty state can never be saved over stored data. */
export function LoadGate({ children }: LoadGateProps) {
  const { loadStatus, retryLoad } = useLoadStatus();
  switch (loadStatus) {
    case 'ready':
      return children;
    case 'loading':
      // Loading is too brief for a spinner; the page matches the launch screen.
      return null;
    case 'failed':
      return (
        <FailureView
          title="Couldn't open your recipes"
          message="Nothing has been changed or deleted. If this keeps happening, restart your phone.">
          <AppButton label="Retry" icon="refresh" onPress={retryLoad} />
        </FailureView>
      );
    case 'newerVersion':
      return (
        <FailureView
          title="Update Suppertide"
          message="Your recipes were saved by a newer version of the app. They are safe, and will open once you update."
        />
      );
  }
}
