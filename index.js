// First, because it installs globals that other modules need, such as a conforming URL.
import 'expo';

import { AppRegistry } from 'react-native';

import AlarmApp from './AlarmApp';
import App from './App';
import {
  closeAlarmActivity,
  registerAlarmResponseHandler,
  services,
} from './src/services/native';
import { createAppStore, handleAlarmResponse } from './src/store';

// Both React roots and the background handlers share one store.
const store = createAppStore(services);

registerAlarmResponseHandler(response => handleAlarmResponse(store, response));

function MainRoot() {
  return <App services={services} store={store} />;
}

/** The root of Android's full-screen alarm, which appears over the lock screen. */
function AlarmRoot() {
  return (
    <AlarmApp services={services} store={store} onClose={closeAlarmActivity} />
  );
}

AppRegistry.registerComponent('Suppertide', () => MainRoot);
AppRegistry.registerComponent('SuppertideAlarm', () => AlarmRoot);
