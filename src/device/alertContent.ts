import { AndroidImportance, AndroidStyle } from '@notifee/react-native';
import type { AndroidChannel, Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { tapData } from './alertTaps';

export const ALERT_CHANNEL: AndroidChannel = {
  id: 'backup-alerts',
  name: 'Backup alerts',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

/** On Android notifee reads text as HTML, and a server's words must stay text. */
function literal(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')
        .replace(/>/g, '&gt;')
        .replace(/\r?\n/g, '<br>')
    : text;
}

export function alertContent(
  title: string,
  body: string,
  key: string,
  serverId: string | null,
): Notification {
  const text = literal(body);
  return {
    id: key,
    title: literal(title),
    body: text,
    data: tapData(serverId),
    android: {
      channelId: ALERT_CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
      showTimestamp: true,
      // A repeat after a crash or a failed write replaces the first without a sound.
      onlyAlertOnce: true,
      // Lets a long error line expand. notifee refuses this style when empty.
      ...(text ? { style: { type: AndroidStyle.BIGTEXT, text } } : {}),
    },
    ios: { sound: 'default' },
  };
}
