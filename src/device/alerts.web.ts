import type { AlertPermission, AlertSink } from './types';

const PERMISSIONS: Record<NotificationPermission, AlertPermission> = {
  default: 'notAsked',
  denied: 'denied',
  granted: 'granted',
};

const supported = 'Notification' in window;
const listeners = new Set<(serverId: string) => void>();
const summaryTimers = new Map<string, number>();

export const alerts: AlertSink = {
  async notify(title, body, key, serverId) {
    if (!supported || Notification.permission !== 'granted') {
      return;
    }
    const notification = new Notification(title, { body, tag: key });
    notification.onclick = () => {
      window.focus();
      notification.close();
      if (serverId !== null) {
        listeners.forEach(listener => listener(serverId));
      }
    };
  },

  // A page cannot hand a notification to the system, so this needs it open.
  async scheduleSummary({ title, body, key, serverId, at }) {
    window.clearTimeout(summaryTimers.get(key));
    const show = (): Promise<void> => alerts.notify(title, body, key, serverId);
    summaryTimers.set(key, window.setTimeout(show, at - Date.now()));
  },

  async cancelSummary(key) {
    window.clearTimeout(summaryTimers.get(key));
    summaryTimers.delete(key);
  },

  permission: async () =>
    supported ? PERMISSIONS[Notification.permission] : 'denied',

  requestPermission: async () =>
    supported ? PERMISSIONS[await Notification.requestPermission()] : 'denied',

  // A page may not open the browser's settings.
  async openSystemSettings() {},

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
