import { act, screen } from '@testing-library/react-native';
import { HOUR, MINUTE, SECOND } from '../../fake-server';
import {
  button,
  choose,
  closeApp,
  confirm,
  openApp,
  openClient,
  openServer,
  press,
  pullToRefresh,
  restartApp,
  rowNames,
  type,
} from '../app';
import { advance, complete, settle, until } from '../clock';
import {
  credentialOf,
  editServer,
  isShown,
  resultOf,
  signInWith,
  signOutOf,
  tapAlertOf,
  untilDashboard,
  valueOf,
  withServers,
} from '../connection';
import {
  appState,
  asyncStorage,
  keychain,
  netInfo,
  network,
  notifications,
} from '../native';
import { launchCore } from '../phone';

const rememberBox = () =>
  screen.getByRole('checkbox', { name: 'Remember password' });

function expectLogin() {
  expect(button('Sign in')).toBeOnTheScreen();
  expect(
    screen.queryByText(/Office-pc/, { includeHiddenElements: true }),
  ).toBeNull();
}

/** On Login, with the server's record of requests emptied. */
async function signedOut(...others) {
  const saved = await withServers('Office', ...others);
  await signOutOf('Office');
  saved[0].server.requests.clear();
  return saved;
}

/** On the Dashboard, after a sign-in with "Remember password" off. */
async function forgetful() {
  const [office] = await signedOut();
  await press(rememberBox());
  await signInWith('secret');
  return office;
}

describe('Login', () => {
  test('has the username, an empty password that can be shown, and the hints', async () => {
    await signedOut();
    const password = () => screen.getByTestId('field-password').props;

    expect(screen.getByTestId('field-username').props).toMatchObject({
      value: 'admin',
      autoComplete: 'username',
      autoCapitalize: 'none',
    });
    expect(password()).toMatchObject({
      value: '',
      secureTextEntry: true,
      autoComplete: 'current-password',
      autoCorrect: false,
    });
    expect(rememberBox()).toBeChecked();
    expect(isShown(/Alerts for this server are paused/)).toBe(true);
    await press('Show password');
    expect(password().secureTextEntry).toBe(false);
  });

  test('takes only a typed password, and keeps what was typed when it fails', async () => {
    const [{ server }] = await signedOut();
    await press('Sign in');
    expect(screen.getByText('Enter the password.')).toBeOnTheScreen();
    expect(server.requests.count()).toBe(0);

    await type('password', 'mistyped');
    expect(await resultOf('Sign in')).toHaveTextContent(/Wrong credentials/);
    await server.down();
    expect(await resultOf('Sign in')).toHaveTextContent(/Unreachable/);
    expect(valueOf('password')).toBe('mistyped');

    await server.up();
    await signInWith('secret');
    expect(rowNames()).toEqual(['Office-pc']);
  });

  test("as another user shows nothing of the first user's clients", async () => {
    const [{ server }] = await signedOut();
    const laptop = server.clients.add('laptop');
    server.accounts.add({ username: 'guest', rights: { status: [laptop.id] } });
    await type('username', 'guest');
    await signInWith('secret');

    expect(rowNames()).toEqual(['laptop']);
    expect(asyncStorage.dump()).not.toContain('Office-pc');
  });
});

describe('after a sign-out', () => {
  test('one logout is sent, and then nothing, although a backup was being followed', async () => {
    const [{ server, client }] = await withServers('Office');
    server.jobs.start(client, 'full_file', { held: true });
    await openServer();
    await advance(20 * SECOND);
    expect(server.requests.count('progress')).toBeGreaterThan(0);

    await press(screen.getByTestId('menu'));
    await advance(400);
    server.requests.clear();
    await press(screen.getByRole('menuitem', { name: 'Sign out' }));
    await advance(HOUR);
    await act(async () => appState.set('background'));
    await act(async () => appState.set('active'));
    await settle();

    expect(server.requests.list().map(({ action }) => action)).toEqual([
      'logout',
    ]);
    expectLogin();
  });

  test('Back leads to the Server List, whose row and refresh leave the server alone', async () => {
    const [{ server }] = await signedOut();
    await press('Go back');
    expect(isShown(/Signed out.*alerts paused/)).toBe(true);
    await pullToRefresh('server-list');
    await openServer();

    expectLogin();
    expect(server.requests.count()).toBe(0);
  });

  test('another server stays signed in, and its switcher leads to Login', async () => {
    const [office, home] = await signedOut('Home');
    await press('Go back');
    await openServer('Home');
    home.server.clients.add('new-pc');
    await advance(15 * SECOND);
    expect(rowNames()).toEqual(['Home-pc', 'new-pc']);
    expect(home.server.requests.count('salt')).toBe(1);

    await choose('switcher', 'Office');
    expectLogin();
    await press('Go back');
    expect(screen.getByText('Servers')).toBeOnTheScreen();
    expect(office.server.requests.count()).toBe(0);
  });

  test('the Server Form has no use of the stored password', async () => {
    const [{ server }] = await signedOut();
    await press('Go back');
    await editServer('Office');
    await press('Test connection');
    expect(screen.getByText('Enter the password.')).toBeOnTheScreen();

    await type('name', 'Head office');
    await press('Save');
    expectLogin();
    expect(
      screen.getByRole('heading', { name: 'Head office' }),
    ).toBeOnTheScreen();
    expect(server.requests.count()).toBe(0);
  });

  test('a tapped alert leads to Login, and leaves a password that is being typed', async () => {
    const [{ id, server }] = await signedOut();
    await press('Go back');
    await tapAlertOf(id);
    expectLogin();

    await type('password', 'sec');
    await tapAlertOf(id);
    expect(valueOf('password')).toBe('sec');
    expect(server.requests.count()).toBe(0);
  });

  test('a restart, even from an alert, leads to Login', async () => {
    const [{ id, server }] = await signedOut();
    closeApp();
    notifications.launchFrom({
      id: 'old',
      data: { serverId: id, tapId: 'launch' },
    });
    await openApp();

    expectLogin();
    expect(server.requests.count()).toBe(0);
  });

  test('made offline, no cached data shows, offline or back online', async () => {
    const [{ server }] = await withServers('Office');
    network.failure = 'refused';
    await act(async () => netInfo.setConnected(false));
    await signOutOf('Office');
    server.requests.clear();
    await restartApp();
    await openServer();
    expectLogin();

    network.failure = null;
    await act(async () => netInfo.setConnected(true));
    await advance(MINUTE);
    expectLogin();
    expect(server.requests.count()).toBe(0);
  });

  test('the background check, living or headless, checks only the other server', async () => {
    const [office, home] = await signedOut('Home');
    await advance(MINUTE);
    [office, home].forEach(({ server, client }) =>
      server.history.record(client, { outcome: 'failed' }),
    );
    await complete(office.core.check());
    closeApp();
    await complete(launchCore().check());

    expect(notifications.history.map(({ data }) => data.serverId)).toEqual([
      home.id,
    ]);
    expect(office.server.requests.count()).toBe(0);
  });
});

describe('a sign-out drops', () => {
  test('a reply in flight', async () => {
    const [{ server }] = await withServers('Office');
    await openServer();
    server.clients.add('late-pc');
    const held = server.faults.once('status', { hang: true });
    await press('Refresh');
    await choose('menu', 'Sign out');
    held.release();
    await advance(SECOND);

    expectLogin();
    expect(asyncStorage.dump()).not.toContain('late-pc');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['probe', 'login', params => !params.username],
    ['salt', 'salt', () => true],
    ['verdict', 'login', params => params.password],
  ])('a silent login that waits for its %s', async (_step, action, when) => {
    const [{ id, server }] = await withServers('Office');
    await openServer();
    server.expireSessions();
    const held = server.faults.once(action, { hang: true, when });
    await press('Refresh');
    expect(held.hits).toBe(1);
    await choose('menu', 'Sign out');
    server.requests.clear();
    held.release();
    await advance(MINUTE);

    expectLogin();
    expect(credentialOf(id).grant).toBeNull();
    expect(server.requests.count()).toBe(0);
  });
});

describe('"Remember password"', () => {
  test('on: a sign-out clears the token only', async () => {
    const [{ id }] = await signedOut();
    expect(credentialOf(id)).toMatchObject({ password: 'secret', grant: null });
  });

  test('on: an expired session is renewed unseen, and the new token is kept', async () => {
    const [{ server }] = await withServers('Office');
    server.expireSessions();
    for (let launch = 0; launch < 2; launch++) {
      await restartApp();
      await openServer();
      expect(rowNames()).toEqual(['Office-pc']);
      expect(server.requests.count('salt')).toBe(2);
    }
  });

  test('off: the token outlasts a restart, and a sign-out leaves nothing', async () => {
    const { id } = await forgetful();
    expect(keychain.dump()).not.toContain('secret');
    await restartApp();
    await openServer();
    expect(rowNames()).toEqual(['Office-pc']);

    await choose('menu', 'Sign out');
    expect(credentialOf(id)).toBeNull();
    expect(rememberBox()).not.toBeChecked();
  });

  test('off: a password typed in the Server Form is not stored either', async () => {
    const { id } = await forgetful();
    await choose('switcher', 'All servers');
    await editServer('Office');
    await type('password', 'secret');
    await press('Save');
    await untilDashboard();
    expect(credentialOf(id).password).toBeNull();
  });

  test('off: an expiry opens Login with the reason, from any screen', async () => {
    const { server } = await forgetful();
    await openClient('Office-pc');
    server.expireSessions();
    await advance(15 * SECOND);

    expectLogin();
    expect(screen.getByText('Session expired')).toBeOnTheScreen();
    await press('Go back');
    expect(isShown(/Sign-in needed/)).toBe(true);
  });
});

test('a refused password opens Login with the reason, and is never sent again', async () => {
  const [{ server }] = await withServers('Office');
  await openServer();
  server.accounts.setPassword('admin', 'changed');
  server.expireSessions();
  await advance(15 * SECOND);
  expectLogin();
  server.requests.clear();

  await complete((await restartApp()).check());
  await pullToRefresh('server-list');
  await openServer();
  await advance(HOUR);
  expect(screen.getByText('Password refused')).toBeOnTheScreen();
  expect(server.requests.count()).toBe(0);

  await signInWith('changed');
  expect(rowNames()).toEqual(['Office-pc']);
});

test('a Stop that meets an expired session still stops the backup, with no word of it', async () => {
  const [{ server, client }] = await withServers('Office');
  const job = server.jobs.start(client, 'full_file', { polls: 100 });
  await openServer();
  await openClient('Office-pc');
  await press(await until(() => button('Stop')));
  server.expireSessions();
  await confirm();
  expect(isShown(/expired/)).toBe(false);

  await until(() => screen.getByTestId('job-result'));
  expect(job.outcome).toBe('stopped');
  expect(server.requests.count('salt')).toBe(2);
});

test('a server that cannot be reached during the silent login keeps its Dashboard', async () => {
  const [{ server }] = await withServers('Office');
  await openServer();
  server.expireSessions();
  server.faults.always('salt', { drop: 'before' });
  await advance(30 * SECOND);
  expect(isShown(/Server unreachable/)).toBe(true);

  server.faults.clear();
  await advance(15 * SECOND);
  expect(isShown(/Server unreachable/)).toBe(false);
  expect(rowNames()).toEqual(['Office-pc']);
});

describe('a sign-out holds', () => {
  const breakStorage = () =>
    ['write', 'remove'].forEach(call => asyncStorage.fail(call));
  const breakKeychain = () =>
    ['read', 'write', 'remove'].forEach(call => keychain.fail(call));

  async function signOutDespite(...breakages) {
    const [office] = await withServers('Office');
    await openServer();
    breakages.forEach(breakage => breakage());
    await choose('menu', 'Sign out');
    office.server.requests.clear();
    expectLogin();
    asyncStorage.recover();
    keychain.recover();
    return office;
  }

  test.each([
    ['storage', breakStorage, /storage could not be used/],
    ['the keychain', breakKeychain, /keychain could not be used/],
  ])('across a restart when %s fails', async (_name, breakage, message) => {
    const { id, server } = await signOutDespite(breakage);
    expect(isShown(message)).toBe(true);

    await complete((await restartApp()).check());
    await openServer();
    expectLogin();
    expect(isShown('Session expired')).toBe(false);
    expect(credentialOf(id).grant).toBeNull();
    expect(notifications.history).toEqual([]);
    expect(server.requests.count()).toBe(0);
  });

  test('in the Server Form when only the keychain took it', async () => {
    const { server } = await signOutDespite(breakStorage);
    await restartApp();
    await editServer('Office');
    await press('Test connection');

    expect(screen.getByText('Enter the password.')).toBeOnTheScreen();
    expect(server.requests.count()).toBe(0);
  });

  test('until a restart when both fail, and says so', async () => {
    const { core, server } = await signOutDespite(breakStorage, breakKeychain);
    expect(isShown(/may not outlast a restart/)).toBe(true);

    await complete(core.check());
    expect(server.requests.count()).toBe(0);
  });
});
