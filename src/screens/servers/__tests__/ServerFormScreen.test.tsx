import { fireEvent, screen } from '@testing-library/react-native';
import { SECOND } from '../../../../fake-server';
import {
  button,
  confirm,
  fillForm,
  openApp,
  openServer,
  press,
  restartApp,
  rowNames,
  type,
} from '../../../../test/app';
import { advance, settle } from '../../../../test/clock';
import {
  credentialOf,
  editServer,
  isShown,
  resultOf,
  tapAlertOf,
  untilDashboard,
  valueOf,
  withServers,
} from '../../../../test/connection';
import { asyncStorage, keychain, network } from '../../../../test/native';
import { serve } from '../../../../test/phone';

const typed = () =>
  ['name', 'host', 'port', 'path', 'username', 'password'].map(valueOf);
const passwordHint = () =>
  screen.getByTestId('field-password').props.placeholder;

async function filled(options) {
  const server = await serve(options);
  await openApp();
  await fillForm(server);
  return server;
}

async function save() {
  await press('Save');
  await untilDashboard();
}

function expectNothingSaved() {
  expect(asyncStorage.entries()).toEqual({});
  expect(keychain.items.size).toBe(0);
}

describe('a new server', () => {
  test('starts on HTTPS and 55414, and warns of HTTP', async () => {
    await openApp();
    await press('Add server');
    expect(typed()).toEqual(['', '', '55414', '', '', '']);
    expect(isShown('HTTP is not encrypted')).toBe(false);

    await press(screen.getByTestId('scheme-http'));
    expect(isShown('HTTP is not encrypted')).toBe(true);
  });

  test('has each mistake named, and nothing is sent until they are mended', async () => {
    const server = await serve();
    await openApp();
    await fillForm(server, {
      name: 'n'.repeat(41),
      host: '',
      port: 65536,
      path: 'a b',
    });
    await press('Save');
    expect(
      screen.getAllByRole('alert').map(alert => alert.props.children),
    ).toEqual(
      expect.arrayContaining([
        'Use at most 40 characters.',
        'Enter the host name or IP address.',
        'The port must be a number from 1 to 65535.',
        'The path must look like /urbackup, with no spaces.',
      ]),
    );
    expect(network.requests).toEqual([]);

    await type('name', 'n'.repeat(40));
    await type('host', server.url);
    await save();
  });

  test('is busy while it is tested, and the test saves nothing', async () => {
    const server = await filled();
    const held = server.faults.once('login', { hang: true });
    await press('Test connection');
    expect(button('Test connection')).toBeBusy();
    expect(button('Save')).toBeDisabled();

    held.release();
    await advance(SECOND);
    expect(screen.getByTestId('test-result')).toHaveTextContent(/Success/);
    expectNothingSaved();
  });

  test('is no success unless the status can be read', async () => {
    const server = await filled();
    server.faults.always('status', { body: { unrelated: true } });
    expect(await resultOf('Save')).not.toHaveTextContent(/Success/);
    expectNothingSaved();
  });

  test('whose page is hidden gets the least version that its status proves', async () => {
    const server = await filled();
    server.faults.always('page', { status: 404 });
    expect(await resultOf('Test connection')).toHaveTextContent(
      /Success.*2\.\d or later/,
    );
  });

  test('shows a result only for the values that were tested', async () => {
    const server = await filled();
    await resultOf('Test connection');
    fireEvent(screen.getByTestId('field-password'), 'blur');
    await settle();
    expect(isShown('Success')).toBe(true);
    await type('password', 'other');
    expect(isShown('Success')).toBe(false);

    await type('password', 'secret');
    const held = server.faults.once('status', { hang: true });
    await press('Test connection');
    await type('password', 'other');
    held.release();
    await advance(SECOND);
    expect(screen.queryByTestId('test-result')).toBeNull();
  });

  test('shows a failed save, also when typing went on meanwhile', async () => {
    const server = await filled();
    server.faults.once('login', { hang: true });
    await press('Save');
    await type('name', 'Head office');
    await advance(10 * SECOND);

    expect(screen.getByTestId('test-result')).toHaveTextContent(
      /Unreachable.*10 seconds/,
    );
    expect(valueOf('name')).toBe('Head office');
    expectNothingSaved();
  });

  test('is saved once by a double tap', async () => {
    await filled();
    const saveButton = button('Save');
    fireEvent.press(saveButton);
    await press(saveButton);
    await untilDashboard();
    expect(keychain.items.size).toBe(1);
  });

  test('is not saved if it is discarded while it connects', async () => {
    const server = await filled();
    const held = server.faults.once('status', { hang: true });
    await press('Save');
    await press('Go back');
    await confirm();
    held.release();
    await advance(SECOND);

    expect(screen.getByText('No servers yet')).toBeOnTheScreen();
    expectNothingSaved();
  });

  test.each([
    ['the keychain', keychain, /Not saved.*keychain could not be used/],
    ['storage', asyncStorage, /Not saved.*storage could not be used/],
  ])(
    'is not half saved when %s fails, and can be saved again',
    async (_name, store, message) => {
      await filled();
      const before = typed();
      store.fail('write', 1);

      expect(await resultOf('Save')).toHaveTextContent(message);
      expect(typed()).toEqual(before);
      expectNothingSaved();
      await save();
    },
  );
});

describe('typed text', () => {
  test('is not left without a question, and an untouched form asks none', async () => {
    await openApp();
    await press('Add server');
    await press('Go back');
    await press('Add server');
    await type('name', 'Office');
    await press('Go back');
    await press('Cancel');
    expect(valueOf('name')).toBe('Office');

    await press('Go back');
    await confirm();
    expect(screen.getByText('No servers yet')).toBeOnTheScreen();
  });

  test('is not lost to a tapped alert', async () => {
    const [{ id }] = await withServers('Office');
    await press('Add server');
    await type('name', 'Home');
    await tapAlertOf(id);
    await press('Cancel');
    expect(valueOf('name')).toBe('Home');

    await tapAlertOf(id);
    await confirm();
    expect(rowNames()).toEqual(['Office-pc']);
  });
});

describe('a saved server', () => {
  async function editing() {
    const [office] = await withServers('Office');
    await editServer('Office');
    office.server.requests.clear();
    return office;
  }

  test('is tested with its stored password, which the form never holds', async () => {
    await editing();
    expect([valueOf('password'), passwordHint()]).toEqual(['', 'Unchanged']);
    expect(await resultOf('Test connection')).toHaveTextContent(/Success/);
  });

  test('is renamed while it is down, and keeps its token and data', async () => {
    const { id, server } = await editing();
    const credential = credentialOf(id);
    await server.down();
    await type('name', 'Head office');
    await save();
    await restartApp();
    await openServer('Head office');

    expect(rowNames()).toEqual(['Office-pc']);
    expect(credentialOf(id)).toEqual(credential);
  });

  test.each([
    ['host', 'localhost'],
    ['path', '/other'],
    ['username', 'guest'],
  ])('needs the password typed once its %s is edited', async (field, text) => {
    await editing();
    network.requests = [];
    await type(field, text);
    expect(passwordHint()).toBeUndefined();
    await press('Test connection');
    await press('Save');

    expect(screen.getByText('Enter the password.')).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });

  test('takes no password, token or data along to a new address', async () => {
    const { id, server: old } = await editing();
    const { token } = credentialOf(id).grant;
    const moved = await serve({
      accounts: [{ username: 'admin', password: 'another' }],
    });
    moved.clients.add('moved-pc');
    await type('port', String(moved.port));
    await press('Save');
    expect(moved.requests.count()).toBe(0);

    await type('password', 'another');
    await save();
    await advance(30 * SECOND);

    expect(rowNames()).toEqual(['moved-pc']);
    expect(asyncStorage.dump()).not.toContain('Office-pc');
    expect(keychain.dump() + JSON.stringify(moved.requests.list())).not.toMatch(
      new RegExp(`${token}|secret`),
    );
    expect(old.requests.count()).toBe(0);
  });

  test.each([
    ['the password is wrong', 'wrong', () => {}],
    ['the keychain fails', 'secret', () => keychain.fail('write', 1)],
    ['storage fails', 'secret', () => asyncStorage.fail('write')],
  ])(
    'stays as it was when a move fails because %s',
    async (_name, password, breakage) => {
      const { id } = await editing();
      const before = [asyncStorage.entries().servers, credentialOf(id)];
      await type('port', String((await serve()).port));
      await type('password', password);
      breakage();
      expect(await resultOf('Save')).toHaveTextContent(
        /Wrong credentials|Not saved/,
      );
      expect([asyncStorage.entries().servers, credentialOf(id)]).toEqual(
        before,
      );

      asyncStorage.recover();
      await restartApp();
      await openServer();
      expect(rowNames()).toEqual(['Office-pc']);
    },
  );

  test('whose keychain item cannot be read is mended by typing the password', async () => {
    const { id } = await editing();
    const { token } = credentialOf(id).grant;
    await type('password', 'secret');
    keychain.fail('read', 1);
    await save();
    expect(credentialOf(id).grant.token).not.toBe(token);
  });
});
