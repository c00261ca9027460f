import { act, screen } from '@testing-library/react-native';
import { MINUTE } from '../../fake-server';
import { fail, nextCheck, pass, serveClients } from '../alerts';
import {
  button,
  choose,
  closeApp,
  openApp,
  openDashboard,
  press,
  restartApp,
  rowNames,
} from '../app';
import { settle } from '../clock';
import { appState, notifications } from '../native';
import { addServer } from '../phone';

let core;
let homeId;
let alert;

// Office is on screen, and an alert about Home is in the tray.
beforeEach(async () => {
  const home = await serveClients(['laptop']);
  core = await openDashboard(await serveClients(['pc']));
  ({ id: homeId } = await addServer(core, home, { name: 'Home' }));
  pass(MINUTE);
  fail(home, 'laptop');
  await nextCheck(core);
  [alert] = notifications.displayed.values();
});

async function tap() {
  await act(async () => notifications.press(alert.id));
  await act(async () => appState.set('active'));
  await settle();
}

test('a tap in front opens that server', async () => {
  await choose('menu', 'Settings');
  await tap();
  expect(rowNames()).toEqual(['laptop']);
});

test('a tap from the background opens that server', async () => {
  await act(async () => appState.set('background'));
  await tap();
  expect(rowNames()).toEqual(['laptop']);
});

test('a tap that starts the app opens that server, and only that time', async () => {
  closeApp();
  notifications.launchFrom(alert);
  await openApp();
  expect(rowNames()).toEqual(['laptop']);

  await restartApp();
  expect(screen.getByText('Servers')).toBeOnTheScreen();
});

test('a tap after sign-out opens Login', async () => {
  await act(() => core.servers.signOut(homeId));
  await tap();
  expect(button('Sign in')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.getByText('Servers')).toBeOnTheScreen();
});

test('a tap after the server is deleted opens the list', async () => {
  await act(() => core.servers.remove(homeId));
  await tap();
  expect(screen.getByText('Servers')).toBeOnTheScreen();
});
