import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { ALERT_CHANNEL, alertContent } from './alertContent';
import {
  openSystemSettings,
  permission,
  requestPermission,
} from './alertPermission';
import { onOpen } from './alertTaps';
import type { AlertSink } from './types';

// notifee throws for a time that has passed, and iOS triggers count whole
// seconds, so one that is about to pass might never fire.
const SHORTEST_WAIT_MS = 2000;

export const alerts: AlertSink = {
  async notify(title, body, key, serverId) {
    await notifee.createChannel(ALERT_CHANNEL);
    await notifee.displayNotification(alertContent(title, body, key, serverId));
  },

  async scheduleSummary({ title, body, key, serverId, at }) {
    await notifee.createChannel(ALERT_CHANNEL);
    const summary = alertContent(title, body, key, serverId);
    if (at - Date.now() < SHORTEST_WAIT_MS) {
      await notifee.cancelTriggerNotification(key);
      await notifee.displayNotification(summary);
      return;
    }
    await notifee.createTriggerNotification(summary, {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Fires during Doze and, being inexact, needs no alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  // A summary that is already showing stays until the user has seen it.
  cancelSummary: key => notifee.cancelTriggerNotification(key),
  permission,
  requestPermission,
  openSystemSettings,
  onOpen,
};
