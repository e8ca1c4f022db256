import { AppProviders, type AppProps } from './src/components/app/AppProviders';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { LoadGate } from './src/components/app/LoadGate';
import { RootNavigator } from './src/navigation/RootNavigator';

export default function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <LoadGate>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </LoadGate>
    </AppProviders>
  );
}
