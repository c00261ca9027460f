import { act, screen } from '@testing-library/react-native';
import { HOUR, MINUTE, SECOND } from '../../fake-server';
import {
  button,
  confirm,
  openClient,
  openServer,
  press,
  restartApp,
  row,
  startBackup,
  verdictOf,
} from '../app';
import { advance, until } from '../clock';
import {
  accountWithout,
  card,
  cards,
  inResult,
  KINDS,
  leaveFor,
  LONG,
  openFleet,
  openPc,
  openProgress,
  percent,
  phase,
  result,
  resultCard,
  results,
  resultsOf,
  see,
  stopBackup,
  stopsSent,
} from '../jobScreens';
import { appState } from '../native';
import { serve } from '../phone';

const HELD = { ...LONG, held: true };

describe('a job outlives', () => {
  test('leaving the screen, a re-login and an app restart', async () => {
    const { server, pc } = await openPc({ plan: LONG });
    await startBackup('Full file');
    await press('Go back');
    server.expireSessions();
    await advance(4 * SECOND);
    await restartApp();
    await openServer();
    await openClient('pc');
    await until(percent);
    expect(cards()).toHaveLength(1);

    await restartApp();
    server.jobs.of(pc).finish('failed', 'Disk is full');
    await openServer();
    await openClient('pc');
    expect(await result()).toBe('Failed');
    expect(server.requests.count('start_backup')).toBe(1);
  });

  test.each(KINDS)(
    'an hour in the background, in which %s ends',
    async label => {
      const { server, pc } = await openPc({ plan: { polls: 50 } });
      await startBackup(label);
      await leaveFor(HOUR, () =>
        server.jobs.of(pc).finish('failed', 'Disk is full'),
      );

      expect(await result()).toBe('Failed');
      expect(resultCard()).toHaveTextContent(/Disk is full/);
    },
  );

  test('an hour in the background, and can then be stopped', async () => {
    await openPc({ running: 'full_file' });
    await leaveFor(HOUR);
    await stopBackup();

    await result();
    expect(results()).toEqual(['Stopped']);
  });
});

test.each([
  ['with', undefined],
  ['without', accountWithout('logs')],
])(
  '%s logs, a later success is not the result of a job that failed unlogged',
  async (_, options) => {
    const { server, pc } = await openPc({
      options,
      plan: { held: true, writesNoRow: true },
    });
    await startBackup('Incremental file');
    await leaveFor(MINUTE, () => {
      server.jobs.of(pc).finish('failed');
      jest.setSystemTime(Date.now() + 10 * MINUTE);
      server.jobs.start(pc, 'incr_file', LONG).advance(10).finish();
    });

    expect(await result()).toBe('Ended, result unknown');
  },
);

describe('polling', () => {
  test('is one call every 2 s for all jobs, and none when idle or not in front', async () => {
    const server = await serve();
    const jobs = ['a', 'b', 'c'].map(name =>
      server.jobs.start(server.clients.add(name), 'full_file', LONG),
    );
    await openFleet(server);
    await advance(4 * SECOND);
    ['a', 'b', 'c'].forEach(name =>
      expect(row(name)).toHaveTextContent(/Full file.*%/),
    );
    await openClient('a');
    await openProgress();
    const pollsIn = async ms => {
      server.requests.clear();
      await advance(ms);
      return server.requests.count('progress');
    };
    expect(await pollsIn(10 * SECOND)).toBe(5);

    await act(async () => appState.set('background'));
    await pollsIn(20 * SECOND);
    expect(server.requests.count()).toBe(0);

    jobs.forEach(job => job.finish());
    await act(async () => appState.set('active'));
    expect(await result()).toBe('Succeeded');
    expect(await pollsIn(20 * SECOND)).toBe(0);
  });

  test('waits for a slow reply, and does not catch up afterwards', async () => {
    const { server } = await openPc({ running: 'full_file' });
    server.faults.once('progress', { delayMs: 7 * SECOND });
    server.requests.clear();
    await advance(12 * SECOND);

    const [first, second, third] = server.requests.list('progress');
    expect([second.at - first.at, third.at - second.at]).toEqual([7000, 2000]);
  });
});

describe('the Progress screen', () => {
  test('shows the figures, the current file and the speeds from before it opened', async () => {
    const { job } = await openPc({
      running: 'full_file',
      plan: { ...HELD, files: ['Users/mailbox.ost'] },
    });
    job.advance(1).patch({
      pcdone: 62,
      done_bytes: 18.6e9,
      total_bytes: 30e9,
      eta_ms: 4 * MINUTE,
      speed_bpms: 48_200,
      past_speed_bpms: [0, 71_500, 30_000],
    });
    await advance(2 * SECOND);
    await openProgress();
    expect(
      screen.getByLabelText('Speed graph. Peak 71.5 MB/s'),
    ).toBeOnTheScreen();
    expect(percent()).toBe(62);
    expect(screen.getByLabelText('Time left: 4 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('MB/s: 48.2')).toBeOnTheScreen();
    expect(screen.getByText('18.6 GB of 30.0 GB')).toBeOnTheScreen();
    await see('Users/mailbox.ost', 2 * SECOND);

    job.patch({ eta_ms: 61_000 });
    await see('about a minute', 2 * SECOND);
  });

  test('works out the time left from five speeds when the server gives none', async () => {
    const { job } = await openPc({ running: 'full_image', plan: HELD });
    await openProgress();
    job.patch({ pcdone: 40, done_bytes: 4e8, total_bytes: 1e9, eta_ms: -1 });
    for (const speed of [90_000, 1000, 1000, 1000, 1000, 6000]) {
      job.patch({ speed_bpms: speed });
      await advance(2 * SECOND);
    }
    expect(screen.getByLabelText('Time left: 5 min')).toBeOnTheScreen();
    expect(screen.getByText('Volume C:')).toBeOnTheScreen();

    job.patch({ speed_bpms: 0 });
    await advance(2 * SECOND);
    expect(screen.getByLabelText('Time left: —')).toBeOnTheScreen();
  });

  test('shows lost contact in place of old figures, and recovers', async () => {
    const { server } = await openPc({ running: 'full_file' });
    await openProgress();
    await server.down();
    await advance(10 * SECOND);
    expect(phase()).toHaveTextContent('Lost contact');
    expect(screen.getByTestId('progress-percent')).toHaveTextContent('—');
    expect(screen.getByLabelText('MB/s: —')).toBeOnTheScreen();
    await advance(30 * SECOND);
    expect(results()).toEqual([]);

    await server.up();
    await advance(4 * SECOND);
    expect(phase()).toHaveTextContent('Transferring');
  });
});

describe('Stop', () => {
  test('names the job, shows no time left, and can be tried again after 60 s', async () => {
    const { server, job } = await openPc({
      running: 'full_file',
      plan: { ...HELD, ignoresStop: true },
    });
    job.patch({ pcdone: 10, eta_ms: 61_000 });
    await openProgress();
    await press('Stop');
    expect(screen.getByText('Stop the backup of pc?')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Full file backup.*schedule may start it again/),
    ).toBeOnTheScreen();
    await confirm();
    expect(button('Stop')).toBeDisabled();
    expect(screen.getByLabelText('Time left: —')).toBeOnTheScreen();

    await advance(61 * SECOND);
    expect(stopsSent(server)).toHaveLength(1);
    job.plan.ignoresStop = false;
    await stopBackup();
    expect(await result()).toBe('Stopped');
  });

  test('gets through, with no complaint, if the session dies under it', async () => {
    const { server } = await openPc({ running: 'full_file' });
    server.faults.once('progress', {
      when: ({ stop_id }) => Boolean(stop_id) && !server.expireSessions(),
    });
    await stopBackup();

    expect(screen.queryByText(/session/i)).toBeNull();
    expect(await result()).toBe('Stopped');
  });

  test('is off, with the reason, for an account without the right', async () => {
    await openPc({
      options: accountWithout('stop_backup'),
      running: 'full_file',
    });

    expect(button('Stop')).toBeDisabled();
    expect(card()).toHaveTextContent(/This account may not stop this backup/);
  });
});

describe('the result', () => {
  test.each([
    ['succeeded', /^Succeeded$/, { log: false, retry: false }],
    ['warnings', /^Succeeded, \d warning/, { log: true, retry: false }],
    ['issues', /^Completed with issues$/, { log: true, retry: false }],
    ['stopped', /^Stopped$/, { log: true, retry: false }],
    ['failed', /^Failed$/, { log: true, retry: true }],
  ])('of a job that ends as %s', async (outcome, word, offers) => {
    const { job } = await openPc({ running: 'full_file' });
    await openProgress();
    await advance(8 * SECOND);
    job.finish(outcome);

    expect(await result()).toMatch(word);
    expect(resultCard()).toHaveTextContent(/took 8 s/);
    expect({
      log: !!inResult('Open log'),
      retry: !!inResult('Try again'),
    }).toEqual(offers);
    await press('Back');
    expect(results()).toEqual([expect.stringMatching(word)]);
    expect(button('Full file')).toBeEnabled();
  });

  test('of a failure has the error line, opens the log and can be tried again', async () => {
    await openPc({
      plan: { polls: 1, outcome: 'failed', error: 'Disk is full' },
    });
    await startBackup('Full file');
    await openProgress();
    await result();
    expect(resultCard()).toHaveTextContent(/Disk is full/);

    await press('Open log');
    await see(/Starting unscheduled full file backup/);
    await press('Go back');
    await startBackup('Try again');
    expect(results()).toEqual([]);
    expect(await result()).toBe('Succeeded');
  });

  test('waits for logs that are briefly out of reach, and is unknown if they stay so', async () => {
    const { server, pc, job } = await openPc({ running: 'full_file' });
    const outage = server.faults.always('logs', { status: 502 });
    job.finish('failed');
    await advance(8 * SECOND);
    outage.release();
    expect(await result()).toBe('Failed');

    const second = server.jobs.start(pc, 'full_image', LONG);
    await until(card);
    server.faults.always('logs', { status: 502 });
    second.finish();
    expect(await resultsOf(2)).toEqual(['Failed', 'Ended, result unknown']);
  });

  test.each([
    ...KINDS.map(([, kind]) => [kind, LONG]),
    ['incr_file', { held: true, writesNoRow: true }],
  ])(
    'of a failed %s is on the Dashboard at once, never as idle first (%#)',
    async (kind, plan) => {
      const server = await serve();
      const job = server.jobs.start(server.clients.add('pc'), kind, plan);
      const { servers } = await openFleet(server);
      const shown = new Set();
      servers
        .monitorOf(servers.profiles.list[0].id)
        .store.subscribe(({ clients }) => shown.add(clients[0].status));
      await advance(2 * SECOND);
      job.finish('failed', 'Disk is full');
      await advance(2 * SECOND);

      expect(verdictOf('pc')).toEqual({ status: 'Failed', health: 'Failed' });
      expect(row('pc')).toHaveTextContent(/Disk is full/);
      await advance(16 * SECOND);
      expect([...shown]).toEqual(['backingUp', 'failed']);
    },
  );
});

describe('a limited account', () => {
  test.each(KINDS)(
    'without the progress right follows %s through the status',
    async label => {
      const { server, pc } = await openPc({
        options: accountWithout('progress'),
        plan: { ...HELD, polls: 9 },
      });
      await startBackup(label);
      server.jobs.of(pc).advance(5);
      await until(() => expect(percent()).toBeGreaterThan(0));
      expect(button('Stop')).toBeDisabled();

      server.jobs.of(pc).finish('failed');
      await result();
      expect(results()).toEqual(['Failed']);
    },
  );

  test('without the progress right tells two jobs in a row apart', async () => {
    const { server, pc, job } = await openPc({
      options: accountWithout('progress'),
      running: 'incr_file',
    });
    server.jobs.planNext(pc, HELD);
    await startBackup('Full file');
    job.finish('failed');

    expect(await result()).toBe('Failed');
    expect(card()).toHaveTextContent(/Full file backup/);
  });

  test.each([
    ['succeeded', 'Succeeded'],
    ['issues', 'Completed with issues'],
    ['failed', 'Ended, result unknown'],
  ])(
    'without the logs right reads a job that %s as "%s"',
    async (outcome, word) => {
      await openPc({
        options: accountWithout('logs'),
        plan: { polls: 2, outcome },
      });
      await startBackup('Full file');

      expect(await result()).toBe(word);
    },
  );

  test('without the logs right sees a first backup succeed', async () => {
    await openPc({
      options: accountWithout('logs'),
      client: { lastFileBackupAt: null },
    });
    await startBackup('Incremental file');

    expect(await result()).toBe('Succeeded');
  });

  test('without the logs right does not take a success from just before the start', async () => {
    const { server, pc } = await openPc({
      options: accountWithout('logs'),
      plan: { polls: 2, outcome: 'failed' },
    });
    server.jobs.start(pc, 'incr_file', { endsAtOnce: true });
    await advance(2 * SECOND);
    await startBackup('Full file');

    expect(await result()).toBe('Ended, result unknown');
  });
});

test('over 200 clients, only a watched job costs log calls for its result', async () => {
  const server = await serve();
  const [watched, other] = Array.from({ length: 201 }, (_, index) =>
    server.clients.add(`pc${index}`),
  )
    .slice(0, 2)
    .map(client => server.jobs.start(client, 'full_file', LONG));
  const fullLogReads = () =>
    server.requests.list('logs').filter(({ params }) => params.ll === '0');
  await openFleet(server);
  await advance(4 * SECOND);
  other.finish('failed');
  await until(() => expect(verdictOf('pc1').status).toBe('Failed'));
  expect(fullLogReads()).toEqual([]);

  await openClient('pc0');
  await advance(2 * SECOND);
  watched.finish('issues');
  expect(await result()).toBe('Completed with issues');
});

test('over 200 clients, an unwatched job that fails with no log row is still found', async () => {
  const server = await serve();
  const [client] = Array.from({ length: 201 }, (_, index) =>
    server.clients.add(`pc${index}`),
  );
  const job = server.jobs.start(client, 'incr_file', {
    held: true,
    writesNoRow: true,
  });
  await openFleet(server);
  await advance(4 * SECOND);

  job.finish('failed', 'Cannot connect to the client');

  await until(() => expect(verdictOf('pc0').status).toBe('Failed'));
  expect(screen.getByText('Cannot connect to the client')).toBeOnTheScreen();
});

test('a result gives its time, and goes once a later run has said otherwise', async () => {
  const { server, pc, job } = await openPc({ running: 'full_file' });
  await advance(2 * SECOND);
  job.finish();
  expect(await result()).toBe('Succeeded');
  expect(screen.getByTestId('result-card')).toHaveTextContent(/today 12:00/);

  await advance(5 * SECOND);
  server.history.record(pc, { outcome: 'failed', error: 'Disk is full' });

  expect(
    await until(() => screen.getByTestId('latest-error')),
  ).toHaveTextContent(/Disk is full/);
  expect(screen.queryByTestId('result-card')).toBeNull();
});
