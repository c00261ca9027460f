import { screen, within } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, SECOND } from '../../fake-server';
import {
  confirm,
  openClient,
  openDashboard,
  press,
  pullToRefresh,
  row,
  rowNames,
  verdictOf,
} from '../app';
import { advance, until } from '../clock';
import { floodLog } from '../monitoring';
import { NOON, serve } from '../phone';

const HEALTHY = { status: 'Online', health: 'Healthy' };
const FAILED = { status: 'Failed', health: 'Failed' };

const lineOf = (name, family) =>
  within(row(name)).getByTestId(`last-${family}`);
const tile = name => screen.getByRole('checkbox', { name });

async function serveOne(options = {}, serverOptions = {}) {
  const server = await serve(serverOptions);
  return { server, pc: server.clients.add({ name: 'pc', ...options }) };
}

test.each([
  ['Off', { intervals: { incr_image: '-1', full_image: '-1' } }, '2.5.33'],
  ['Not supported', { os: 'linux' }, '2.5.33'],
  ['Not supported', { os: 'linux' }, '2.4.15'],
])(
  'C1: no image ever is healthy when images are %s',
  async (word, options, version) => {
    const { server } = await serveOne(
      { ...options, lastImageBackupAt: null },
      { version },
    );
    await openDashboard(server);

    expect(verdictOf('pc')).toEqual(HEALTHY);
    expect(lineOf('pc', 'image')).toHaveTextContent(word, { exact: false });
  },
);

test('C2: with file backups off, the image decides', async () => {
  const filesOff = {
    intervals: { incr_file: '-1', full_file: '-1' },
    lastFileBackupAt: null,
  };
  const { server } = await serveOne(filesOff);
  server.clients.add({
    ...filesOff,
    name: 'old',
    lastImageBackupAt: NOON - 15 * DAY,
  });
  await openDashboard(server);

  expect(verdictOf('pc')).toEqual(HEALTHY);
  expect(lineOf('pc', 'file')).toHaveTextContent(/Off$/);
  expect(verdictOf('old').health).toBe('Stale');
});

test('C3: a recent success does not hide the failure after it', async () => {
  const { server, pc } = await serveOne();
  server.history.record(pc, { outcome: 'failed', error: 'Disk is full' });
  await openDashboard(server);

  expect(verdictOf('pc')).toEqual(FAILED);
  expect(row('pc')).toHaveTextContent(/Disk is full/);
  await openClient('pc');
  expect(screen.getByTestId('latest-error')).toHaveTextContent(
    /Latest error · today 12:00.*Disk is full/,
  );
});

test('C4: completed with issues is not a failure', async () => {
  const { server, pc } = await serveOne();
  server.history.record(pc, { outcome: 'issues' });
  await openDashboard(server);

  expect(verdictOf('pc')).toEqual({ status: 'Online', health: 'Issues' });
});

test('C5: a stop is not a failure, and does not clear one', async () => {
  const { server, pc } = await serveOne();
  const broken = server.clients.add('broken');
  server.history.record(broken, {
    outcome: 'failed',
    endedAt: NOON - 10 * MINUTE,
  });
  server.history.record(broken, { outcome: 'stopped' });
  server.history.record(pc, { outcome: 'stopped' });
  await openDashboard(server);

  expect(verdictOf('pc')).toEqual(HEALTHY);
  expect(verdictOf('broken')).toEqual(FAILED);
});

test('C6: a failed client that goes offline still shows its error', async () => {
  const { server, pc } = await serveOne();
  server.history.record(pc, { outcome: 'failed', error: 'Disk is full' });
  await openDashboard(server);
  server.clients.update(pc, { online: false });
  await advance(15 * SECOND);

  expect(verdictOf('pc')).toEqual({ status: 'Offline', health: 'Failed' });
  expect(row('pc')).toHaveTextContent(/Disk is full/);
});

test('C7: 60 later runs of other clients do not hide a failure', async () => {
  const { server, pc } = await serveOne();
  server.history.record(pc, { outcome: 'failed', endedAt: NOON - 30 * MINUTE });
  const busy = server.clients.add('busy');
  for (let count = 0; count < 60; count++) {
    server.history.record(busy);
  }
  floodLog(server, server.clients.add('noisy'));
  await openDashboard(server);

  expect(verdictOf('pc')).toEqual(FAILED);
});

test('C8: a good image of D: does not repair C:', async () => {
  const { server, pc } = await serveOne({ volumes: ['C:', 'D:'] });
  const kind = 'incr_image';
  server.history.record(pc, {
    kind,
    volume: 'C:',
    outcome: 'failed',
    endedAt: NOON - HOUR,
  });
  server.history.record(pc, { kind, volume: 'D:' });
  await openDashboard(server);
  expect(verdictOf('pc')).toEqual(FAILED);
  expect(row('pc')).toHaveTextContent(/Image of C: failed/);

  await advance(5 * SECOND);
  server.history.record(pc, { kind, volume: 'C:' });
  await advance(10 * SECOND);
  expect(verdictOf('pc')).toEqual(HEALTHY);
});

test('C9: unregistered rows come last, each with its reason and no actions', async () => {
  const { server } = await serveOne();
  server.clients.addUnregistered('a-new', { state: 11 });
  server.clients.addUnregistered('b-new', { state: 12 });
  await openDashboard(server);

  expect(rowNames()).toEqual(['pc', 'a-new', 'b-new']);
  expect(row('a-new')).toHaveTextContent(/rejects this server's identity/);
  expect(row('b-new')).toHaveTextContent(/client limit is reached/);
  await openClient('b-new');
  expect(screen.getByText('Not registered')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Full file' })).toBeNull();
});

test('C10: only "1" marks a client for removal, which then needs no attention', async () => {
  const server = await serve();
  ['', '0', 0, '1'].forEach((value, index) =>
    server.clients.add({
      name: `pc${index}`,
      lastFileBackupAt: null,
      raw: { delete_pending: value },
    }),
  );
  await openDashboard(server);

  expect(
    rowNames().filter(name =>
      within(row(name)).queryByText(/Marked for removal/),
    ),
  ).toEqual(['pc3']);
  expect(screen.getByText('3 clients need attention')).toBeOnTheScreen();
});

test('C11: with incrementals off, the full interval decides', async () => {
  const { server } = await serveOne({
    intervals: { incr_file: '-18000', full_file: '604800' },
    lastFileBackupAt: NOON - 2 * DAY,
  });
  await openDashboard(server);

  expect(verdictOf('pc')).toEqual(HEALTHY);
  await openClient('pc');
  expect(screen.getByTestId('backups-file')).toHaveTextContent(
    /Incremental: off.*Full: every 7 days/i,
  );
});

test.each([
  ['a string', '2.4.15', {}, 'every 5 hours'],
  ['an inherited value', '2.5.33', {}, 'every 5 hours'],
  [
    'a schedule',
    '2.5.33',
    { incr_file: '3600@1-5/8-18;14400' },
    'every 4 hours, varies',
  ],
])('C12: an interval as %s', async (_, version, intervals, words) => {
  const { server } = await serveOne({ intervals }, { version });
  await openDashboard(server);
  await openClient('pc');

  expect(screen.getByText(`Incremental: ${words}`)).toBeOnTheScreen();
});

test('C13: odd names are plain text, and actions go by id', async () => {
  const names = [
    '<b>x</b>',
    'büro-pc 東京[sql]',
    'Front Desk PC',
    'w'.repeat(200),
  ];
  const server = await serve();
  const clients = names.map(name => server.clients.add(name));
  server.history.record(clients[1], { outcome: 'failed' });
  await openDashboard(server);

  expect(rowNames()).toEqual([names[1], names[0], names[2], names[3]]);
  expect(screen.getByText(names[3]).props.numberOfLines).toBe(2);
  await openClient(names[1]);
  await press('Full file');
  await confirm();
  expect(server.requests.list('start_backup')).toMatchObject([
    { params: { start_client: String(clients[1].id) } },
  ]);
});

// NOON is local, so this holds in any zone; try it with TZ=Pacific/Auckland.
test('C14: a backup 2 minutes ahead of the phone is "just now", in local time', async () => {
  const server = await serve();
  server.clock.offsetMs = 2 * MINUTE;
  server.clients.add({ name: 'pc', lastFileBackupAt: server.clock.now() });
  await openDashboard(server);

  expect(lineOf('pc', 'file')).toHaveTextContent(/just now/);
  await openClient('pc');
  expect(screen.getByTestId('backups-file')).toHaveTextContent(
    /Succeeded, today 12:02/,
  );
});

test.each([
  ['nospcStalled', 'Backups are waiting for space'],
  ['nospcFatal', 'Server is out of space'],
  ['databaseError', 'Server database error'],
  ['dirError', 'Backup storage is unusable'],
])('C15: %s has a banner for as long as it lasts', async (flag, title) => {
  const { server } = await serveOne();
  await openDashboard(server);
  server.flags[flag] = true;
  await pullToRefresh('client-list');
  await advance(15 * SECOND);
  expect(screen.getByText(title)).toBeOnTheScreen();

  server.flags[flag] = false;
  await pullToRefresh('client-list');
  expect(screen.queryByText(title)).toBeNull();
});

test('C16: no status right is not "No clients"', async () => {
  const { server } = await serveOne();
  server.accounts.setRights('admin', {});
  await openDashboard(server);

  expect(screen.getByText('This account cannot see clients')).toBeOnTheScreen();
  expect(screen.queryByText('No clients')).toBeNull();
});

test('C17: with only the status right, health is Unknown and Failed is a dash', async () => {
  const { server } = await serveOne();
  server.accounts.setRights('admin', { status: 'all' });
  await openDashboard(server);

  expect(verdictOf('pc')).toEqual({ status: 'Online', health: 'Unknown' });
  expect(tile('Failed: —')).toBeOnTheScreen();
});

test('C17: with the logs of 2 clients of 40, the other 38 are Unknown', async () => {
  const server = await serve();
  for (let count = 0; count < 40; count++) {
    server.clients.add();
  }
  server.history.record(2, { outcome: 'failed' });
  server.history.record(3, { outcome: 'failed' });
  server.accounts.setRights('admin', { status: 'all', logs: [1, 2] });
  await openDashboard(server);

  expect([1, 2, 3, 4].map(id => verdictOf(`client-${id}`).health)).toEqual([
    'Healthy',
    'Failed',
    'Unknown',
    'Unknown',
  ]);
  expect(
    screen.getByText(/Health is unknown for 38 clients/),
  ).toBeOnTheScreen();
});

test('C18: rows do not wait for the logs, and keep their verdict when those fail', async () => {
  const { server } = await serveOne();
  server.faults.once('logs', { hang: true });
  await openDashboard(server);
  expect(verdictOf('pc').health).toBe('Checking');
  expect(tile('Failed: —')).toBeOnTheScreen();

  await advance(15 * SECOND);
  expect(verdictOf('pc')).toEqual(HEALTHY);

  server.faults.always('logs', { status: 502 });
  await advance(15 * SECOND);
  expect(verdictOf('pc')).toEqual(HEALTHY);
  expect(
    screen.getByText('The backup logs could not be read'),
  ).toBeOnTheScreen();
});

test('C19: 200 of 2,000 clients fail at once among noisy ones', async () => {
  const server = await serve();
  for (let number = 1; number <= 2000; number++) {
    const client = server.clients.add({ os: 'linux' });
    if (number % 10 === 0) {
      server.history.record(client, {
        outcome: 'failed',
        endedAt: NOON - 10 * MINUTE,
      });
    } else if (number % 400 === 1) {
      floodLog(server, client);
    }
  }
  await openDashboard(server);
  expect(tile('Failed: 200')).toBeOnTheScreen();

  const filters = server.requests
    .list('logs')
    .map(({ params }) => params.filter ?? '');
  expect(Math.max(...filters.map(ids => ids.split(',').length))).toBe(500);
  expect(server.crashes).toBe(0);

  server.requests.clear();
  await advance(15 * SECOND);
  const beyondSteady = server.requests.list().slice(2);
  expect(beyondSteady.length).toBeGreaterThan(0);
  expect(beyondSteady.length).toBeLessThanOrEqual(20);
  expect(
    beyondSteady.reduce((sum, { bytes }) => sum + bytes, 0),
  ).toBeLessThanOrEqual(1e6);
  expect(tile('Failed: 200')).toBeOnTheScreen();
});

test('C20: a job that vanishes with no row is failed by the live log, until a success', async () => {
  const { server, pc } = await serveOne();
  const job = server.jobs.start(pc, 'incr_file', {
    held: true,
    writesNoRow: true,
  });
  await openDashboard(server);
  await advance(4 * SECOND);
  server.history.earlyError(pc, 'No route to the client');
  job.finish('failed', 'No route to the client');

  await until(() => expect(verdictOf('pc')).toEqual(FAILED));
  expect(row('pc')).toHaveTextContent(/No route to the client/);
  await advance(2 * MINUTE);
  server.history.record(pc);
  await advance(15 * SECOND);
  expect(verdictOf('pc')).toEqual(HEALTHY);
});

test('C20: an early error is found unprompted once the client is past its interval', async () => {
  const { server, pc } = await serveOne({ lastFileBackupAt: NOON - 6 * HOUR });
  server.history.earlyError(pc, 'No route to the client');
  await openDashboard(server);
  await advance(15 * SECOND);

  expect(verdictOf('pc')).toEqual(FAILED);
});

test.each([0, 8, -8])(
  'C21: the same clients are stale with the phone %i hours ahead',
  async hours => {
    const server = await serve();
    server.clock.offsetMs = -hours * HOUR;
    server.clients.add({
      name: 'fresh',
      lastFileBackupAt: server.clock.ago(9 * HOUR),
    });
    server.clients.add({
      name: 'stale',
      lastFileBackupAt: server.clock.ago(11 * HOUR),
    });
    await openDashboard(server);

    expect(verdictOf('fresh').health).toBe('Healthy');
    expect(verdictOf('stale').health).toBe('Stale');
    expect(lineOf('fresh', 'file')).toHaveTextContent(/[89] hours ago/);
  },
);
