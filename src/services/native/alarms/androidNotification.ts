import { escapeText } from 'entities';

import {
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from './notifee';

/** The fields that every Android notification of the app shares. */
export function createAndroidNotification(
  content: Notification & { title: string; body: string },
  options: NotificationAndroid,
): Notification {
  // Notifee parses titles and bodies as HTML on Android.
  const body = escapeText(content.body);
  return {
    ...content,
    title: escapeText(content.title),
    body,
    android: {
      smallIcon: 'ic_notification',
      color: '#F24F48',
      visibility: AndroidVisibility.PUBLIC,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
      ...options,
    },
  };
}
