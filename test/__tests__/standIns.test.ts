import notifee, { EventType, TriggerType } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import * as Keychain from 'react-native-keychain';
import { advance, controlClock } from '../clock';
import {
  appState,
  asyncStorage,
  backgroundFetch,
  keychain,
  netInfo,
  network,
  notifications,
} from '../native';

test('the keychain keeps secrets by service, and fails on demand', async () => {
  await Keychain.setGenericPassword('user', 'secret', { service: 'a' });
  keychain.fail('read', 1);
  await expect(Keychain.getGenericPassword({ service: 'a' })).rejects.toThrow();
  expect(await Keychain.getGenericPassword({ service: 'a' })).toMatchObject({
    password: 'secret',
  });
  expect(await Keychain.getGenericPassword({ service: 'b' })).toBe(false);
});

test('storage cannot read back a value that Android could not', async () => {
  const storage = createAsyncStorage('app');
  await storage.setMany({ small: '1', huge: 'x'.repeat(3_000_000) });
  expect(await storage.getItem('small')).toBe('1');
  await expect(storage.getItem('huge')).rejects.toThrow('CursorWindow');
  expect(asyncStorage.entries().small).toBe('1');
});

test('connection and app state changes reach their listeners', async () => {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  await NetInfo.fetch();
  const onChange = jest.fn();
  const subscription = AppState.addEventListener('change', onChange);
  netInfo.setConnected(false);
  appState.set('background');
  subscription.remove();
  expect((await NetInfo.fetch()).isConnected).toBe(false);
  expect(onChange).toHaveBeenCalledWith('background');
  expect(network.outsideHosts).toEqual([]);
});

test('a scheduled notification is shown when due, and can be pressed', async () => {
  controlClock();
  const onEvent = jest.fn();
  const unsubscribe = notifee.onForegroundEvent(onEvent);
  await notifee.createTriggerNotification(
    { id: 'summary', title: 'Overnight' },
    { type: TriggerType.TIMESTAMP, timestamp: Date.now() + 3_600_000 },
  );
  notifications.deliverDue();
  expect(notifications.displayed.size).toBe(0);
  await advance(3_600_000);
  notifications.deliverDue();
  notifications.press('summary');
  unsubscribe();
  expect(onEvent.mock.calls).toMatchObject([
    [{ type: EventType.PRESS, detail: { notification: { id: 'summary' } } }],
  ]);
});

test('background fetch wakes the living app and the headless task', async () => {
  const onTimeout = jest.fn();
  await BackgroundFetch.configure({}, BackgroundFetch.finish, onTimeout);
  BackgroundFetch.registerHeadlessTask(async ({ taskId }) =>
    BackgroundFetch.finish(taskId),
  );
  await backgroundFetch.wake();
  await backgroundFetch.runHeadless();
  backgroundFetch.timeOut();
  expect(backgroundFetch.finished).toHaveLength(2);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});
