import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { MINUTE, SECOND, SETTINGS_SECRETS } from '../../fake-server';
import {
  choose,
  confirm,
  openClient,
  openDashboard,
  press,
  startBackup,
} from '../app';
import { advance, complete, until } from '../clock';
import { asyncStorage, keychain, network, notifications } from '../native';
import { serve } from '../phone';

const PASSWORD = 'correct-horse-battery';

afterEach(() => jest.restoreAllMocks());

test('a full run writes no password, hash, token or client key to storage, the console or an alert', async () => {
  // Every write counts, also one that is replaced later.
  const writes = jest.spyOn(asyncStorage.database('backup-monitor'), 'set');
  const consoles = ['log', 'info', 'warn', 'error', 'debug', 'trace'].map(
    level => jest.spyOn(console, level),
  );
  const server = await serve({
    accounts: [{ username: 'admin', password: PASSWORD }],
  });
  const client = server.clients.add('pc');
  server.jobs.planNext(client, { polls: 100 });

  const core = await openDashboard(server, { password: PASSWORD });
  await openClient('pc');
  await startBackup('Incremental file');
  await advance(6 * SECOND);
  await press('Stop');
  await confirm();
  await until(() => screen.getByTestId('job-result'));
  await press('Go back');
  server.expireSessions();
  await advance(MINUTE);
  server.history.record(client, { outcome: 'failed' });
  server.expireSessions();
  await complete(core.check());
  await choose('menu', 'Sign out');

  const sent = field =>
    server.requests.list().flatMap(({ params }) => params[field] ?? []);
  const [tokens, answers] = [new Set(sent('ses')), sent('password')];
  expect([tokens.size, answers.length]).toEqual([3, 3]);
  expect(server.requests.count('settings')).toBeGreaterThan(0);
  expect(notifications.history).not.toEqual([]);

  const written = inspect(
    [
      writes.mock.calls,
      consoles.map(spy => spy.mock.calls),
      notifications.history,
    ],
    {
      depth: null,
      maxArrayLength: null,
      maxStringLength: null,
    },
  );
  const clientKeys = Object.values(SETTINGS_SECRETS);
  const secrets = [
    PASSWORD,
    server.accounts.find('admin').hash,
    ...answers,
    ...tokens,
    ...clientKeys,
  ];
  expect(written).toContain('"pc"');
  expect(secrets.filter(secret => written.includes(secret))).toEqual([]);
  expect(clientKeys.filter(key => keychain.dump().includes(key))).toEqual([]);
  expect(JSON.stringify(network.requests)).not.toContain(PASSWORD);
  expect(
    network.requests.filter(({ url }) => !url.startsWith(`${server.url}/`)),
  ).toEqual([]);
});
