import type { Notification, TimestampTrigger } from '@notifee/react-native';
import type { AlertPermission } from '../../src/device/types';
import { appState } from './appState';
import { emitNativeEvent, eventSource } from './events';
import { createFaults } from './faults';

type Identified = Notification & { id: string };

interface Scheduled {
  notification: Identified;
  trigger: TimestampTrigger;
}

const AUTHORIZATION_STATUS = { notAsked: -1, denied: 0, granted: 1 };
const PRESS_EVENT = 1;
const FOREGROUND_EVENT = 'app.notifee.notification-event';

const faults = createFaults<'display' | 'schedule' | 'cancel'>('Notifee');
let launchedBy: Identified | null = null;

const pressOf = (notification: Identified) => ({
  notification,
  pressAction: { id: 'default' },
});

const settings = () => ({
  authorizationStatus: AUTHORIZATION_STATUS[notifications.permission],
});

function show(notification: Identified): void {
  // Without permission the system drops it and reports nothing.
  if (notifications.permission === 'granted') {
    notifications.displayed.set(notification.id, notification);
    notifications.history.push(notification);
  }
}

function takeFromTray(id: string): Identified {
  const notification = notifications.displayed.get(id);
  if (!notification) {
    throw new Error(`No notification "${id}" is displayed`);
  }
  notifications.displayed.delete(id);
  return notification;
}

export const notifications = {
  permission: 'granted' as AlertPermission,
  /** What the user answers when the permission is 'notAsked'. */
  answer: 'granted' as AlertPermission,
  permissionRequests: 0,
  /** In the tray now, by id. */
  displayed: new Map<string, Identified>(),
  /** Every showing, replacements included. */
  history: [] as Identified[],
  /** Waiting for their time, by id. */
  scheduled: new Map<string, Scheduled>(),
  fail: faults.fail,
  recover: faults.recover,
  /** Shows the scheduled ones whose time has come. */
  deliverDue(): void {
    notifications.scheduled.forEach(({ notification, trigger }, id) => {
      if (trigger.timestamp <= Date.now()) {
        notifications.scheduled.delete(id);
        show(notification);
      }
    });
  },
  /** A tap while the app lives, in front or behind as `appState` says. */
  press(id: string): void {
    const inFront = appState.current() === 'active';
    emitNativeEvent(
      inFront ? FOREGROUND_EVENT : `${FOREGROUND_EVENT}-background`,
      { type: PRESS_EVENT, detail: pressOf(takeFromTray(id)) },
    );
  },
  /** A tap that starts the app: call it before starting the app. */
  launchFrom(notification: Identified): void {
    launchedBy = notification;
  },
  reset(): void {
    notifications.permission = 'granted';
    notifications.answer = 'granted';
    notifications.permissionRequests = 0;
    notifications.displayed.clear();
    notifications.scheduled.clear();
    notifications.history = [];
    launchedBy = null;
    faults.recover();
  },
};

const cancelIn =
  (...places: Map<string, unknown>[]) =>
  async (ids?: string | string[]): Promise<void> => {
    faults.throwIfFailing('cancel');
    for (const place of places) {
      [ids ?? [...place.keys()]].flat().forEach(id => place.delete(id));
    }
  };

const { displayed, scheduled } = notifications;

/** Under notifee's real JavaScript, so that its validation still runs. */
export const notifeeModule = {
  ...eventSource,
  async displayNotification(notification: Identified) {
    faults.throwIfFailing('display');
    show(notification);
  },
  async createTriggerNotification(
    notification: Identified,
    trigger: TimestampTrigger,
  ) {
    faults.throwIfFailing('schedule');
    scheduled.set(notification.id, { notification, trigger });
  },
  cancelNotification: cancelIn(displayed, scheduled),
  cancelAllNotifications: cancelIn(displayed, scheduled),
  cancelDisplayedNotification: cancelIn(displayed),
  cancelTriggerNotification: cancelIn(scheduled),
  getDisplayedNotifications: async () =>
    [...displayed].map(([id, notification]) => ({ id, notification })),
  getTriggerNotifications: async () => [...scheduled.values()],
  getTriggerNotificationIds: async () => [...scheduled.keys()],
  getNotificationSettings: async () => settings(),
  async requestPermission() {
    notifications.permissionRequests++;
    if (notifications.permission === 'notAsked') {
      notifications.permission = notifications.answer;
    }
    return settings();
  },
  async getInitialNotification() {
    const initial = launchedBy && pressOf(launchedBy);
    launchedBy = null;
    return initial;
  },
};
