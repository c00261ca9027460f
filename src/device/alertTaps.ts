import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import type { Unsubscribe } from './types';

const listeners = new Set<(serverId: string) => void>();
const reportedTaps = new Set<string>();
const waitingServerIds: string[] = [];
let alertsMade = 0;
let isListening = false;

/**
 * What an alert carries for its tap. notifee can report one tap both as an
 * event and as the launch, and keys are reused, so each showing gets its own id.
 */
export function tapData(serverId: string | null): Record<string, string> {
  alertsMade += 1;
  return serverId === null
    ? {}
    : { serverId, tapId: `${Date.now()}-${alertsMade}` };
}

function deliverWaitingTaps(): void {
  if (listeners.size > 0) {
    for (const serverId of waitingServerIds.splice(0)) {
      listeners.forEach(listener => listener(serverId));
    }
  }
}

function reportTap(notification: Notification | undefined): void {
  const { serverId, tapId } = notification?.data ?? {};
  if (
    typeof serverId === 'string' &&
    typeof tapId === 'string' &&
    !reportedTaps.has(tapId)
  ) {
    reportedTaps.add(tapId);
    waitingServerIds.push(serverId);
    deliverWaitingTaps();
  }
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

/** Starts before any screen, because notifee drops events that nobody hears. */
export function listenForTaps(): void {
  if (!isListening) {
    isListening = true;
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(async event => handleEvent(event));
  }
}

export function onOpen(listener: (serverId: string) => void): Unsubscribe {
  listenForTaps();
  listeners.add(listener);
  deliverWaitingTaps();
  // Android can lose the event of the tap that launched the app.
  notifee.getInitialNotification().then(
    launch => reportTap(launch?.notification),
    () => undefined,
  );
  return () => {
    listeners.delete(listener);
  };
}
