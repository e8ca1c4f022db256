import { Component, type ReactNode } from 'react';

import { RingingAlarms } from '../cooking/RingingAlarms';
import { AppButton } from '../forms';
import { FailureView } from './FailureView';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Alarms are driven by the store, so they keep running while this is displayed. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    const resetApp = () => this.setState({ hasFailed: false });
    return (
      <>
        <FailureView
          title="Something went wrong"
          message="Your recipes are safe, and your timers will still ring.">
          <AppButton label="Try again" icon="refresh" onPress={resetApp} />
        </FailureView>
        <RingingAlarms onOpen={resetApp} />
      </>
    );
  }
}
