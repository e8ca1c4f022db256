import { AppProviders, type AppProps } from './src/components/app/AppProviders';
import { LoadGate } from './src/components/app/LoadGate';
import { LockScreenAlarmScreen } from './src/screens/cooking/LockScreenAlarmScreen';

interface AlarmAppProps extends AppProps {
  onClose: () => void;
}

/** The root of Android's full-screen alarm. It has no navigator, so a locked phone exposes nothing else. */
export default function AlarmApp({ onClose, ...props }: AlarmAppProps) {
  return (
    <AppProviders {...props}>
      <LoadGate>
        <LockScreenAlarmScreen onClose={onClose} />
      </LoadGate>
    </AppProviders>
  );
}
