import { Platform } from 'react-native';

import type { AlarmResponse } from '../../alarms';
import { getNativeModule } from '../nativeModules';
import { EventType, notifee, type Event } from './notifee';
import { decodePayload } from './payload';
import { restartTimerSound } from './restartTimerSound';
import { TIMER_ACTIONS } from './scheduling';

type Action = AlarmResponse['action'];

function getAction({ type, detail }: Event): Action | undefined {
  switch (type) {
    case EventType.PRESS:
      return 'open';
    case EventType.ACTION_PRESS:
      return TIMER_ACTIONS.find(({ id }) => id === detail.pressAction?.id)?.id;
    case EventType.DISMISSED:
      // Otherwise the store would display the unanswered alarm again.
      return detail.notification?.data?.alarmKind === 'timer'
        ? 'stop'
        : undefined;
    default:
      return undefined;
  }
}

/** Call once at module scope: the system delivers responses without mounting a React tree. */
export function registerAlarmResponseHandler(
  handleResponse: (response: AlarmResponse) => Promise<void>,
): void {
  async function dispatchResponse(
    action: Action | undefined,
    payload: unknown,
  ) {
    const target = decodePayload(payload);
    if (action && target) {
      await handleResponse({ action, ...target });
    }
  }

  async function handleEvent(event: Event) {
    await dispatchResponse(
      getAction(event),
      event.detail.notification?.data?.payload,
    );
    if (Platform.OS === 'android') {
      await restartTimerSound(event);
    }
  }

  // A press on the body can arrive before JavaScript runs. A button press always arrives as an event.
  async function handleInitialNotification() {
    const initial = await notifee.getInitialNotification();
    if (initial?.pressAction?.id === 'default') {
      await dispatchResponse('open', initial.notification.data?.payload);
    }
  }

  async function handleSystemAlarmResponses() {
    for (const { action, payload } of await getNativeModule(
      'SystemAlarms',
    ).takeResponses()) {
      await dispatchResponse(action, payload);
      if (action === 'addMinute') {
        // This button opens the app, which should then display the step.
        await dispatchResponse('open', payload);
      }
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    void handleInitialNotification();
  } else {
    // On iOS, Notifee queues the launching press as an event, and so does this module.
    getNativeModule('SystemAlarms').addListener(
      'onResponse',
      handleSystemAlarmResponses,
    );
  }
}
