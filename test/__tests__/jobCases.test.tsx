import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../fake-server';
import { button, openClient, startBackup } from '../app';
import { verdictOf } from '../app';
import { advance, complete, until } from '../clock';
import {
  accountWithout,
  card,
  cards,
  FILE_KINDS,
  IMAGE_KINDS,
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
  see,
  stopBackup,
  stopsSent,
} from '../jobScreens';
import { notifications } from '../native';
import { serve } from '../phone';

const HELD = { ...LONG, held: true };

test.each(KINDS)(
  'Checks 6 and 7: %s starts, advances and stops',
  async (label, kind) => {
    const { server, pc } = await openPc({ plan: { polls: 40 } });
    await startBackup(label);

    expect(card()).toHaveTextContent(new RegExp(`${label} backup`));
    const first = await until(percent, 5 * SECOND);
    await advance(6 * SECOND);
    expect(percent()).toBeGreaterThan(first);
    expect(button(label)).toBeDisabled();
    expect(
      screen.getByText(`${label} backup is already running.`),
    ).toBeOnTheScreen();

    await stopBackup();
    expect(card()).toHaveTextContent(/Stopping/);
    expect(await result()).toBe('Stopped');
    expect(server.jobs.ended(pc)).toMatchObject([{ kind, outcome: 'stopped' }]);
    KINDS.forEach(([name]) => expect(button(name)).toBeEnabled());
  },
);

test.each(KINDS)(
  'J1, J2, J3: %s indexing, paused and at speed',
  async (_, kind) => {
    const { job } = await openPc({ running: kind, plan: HELD });
    job.patch({ pcdone: -1, total_bytes: -1, eta_ms: -22021 });
    await openProgress();
    await advance(2 * SECOND);
    expect(phase()).toHaveTextContent('Indexing');
    expect(screen.getByLabelText('Time left: —')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByProps({ indeterminate: true })).not.toEqual(
      [],
    );

    const figures = { pcdone: 40, done_bytes: 4e7, total_bytes: 1e8 };
    job.patch({ ...figures, paused: true, speed_bpms: 0, eta_ms: 90_000 });
    await advance(2 * SECOND);
    expect(phase()).toHaveTextContent('Paused');
    expect(screen.getByLabelText('Time left: —')).toBeOnTheScreen();

    job.patch({ paused: false, speed_bpms: 1000 });
    await advance(2 * SECOND);
    expect(screen.getByLabelText('MB/s: 1.0')).toBeOnTheScreen();
  },
);

test.each(['file', 'image'])(
  'J4: a restore (%s) is no backup',
  async family => {
    const server = await serve();
    const restore = server.jobs.startRestore(server.clients.add('pc'), family, {
      held: true,
    });
    const core = await openFleet(server);
    await complete(core.check());
    expect(verdictOf('pc').status).toBe('Restoring');

    await openClient('pc');
    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
    restore.finish();
    await advance(16 * SECOND);
    await complete(core.check());
    expect(results()).toEqual([]);
    expect(notifications.history).toEqual([]);
  },
);

test('J5: a server task belongs to no client', async () => {
  const { server } = await openPc({ running: 'full_file' });
  server.jobs.startServerTask(14, { held: true });
  server.jobs.startServerTask(2, { held: true });
  await advance(4 * SECOND);

  expect(cards()).toHaveLength(1);
});

test.each(KINDS)(
  'J6: %s is sent once more if the session had expired',
  async (label, kind) => {
    const { server } = await openPc({ plan: LONG });
    server.faults.once('start_backup', {
      when: () => !server.expireSessions(),
    });
    await startBackup(label);

    await until(percent);
    expect(server.requests.count('start_backup')).toBe(2);
    expect([...server.jobs.running(), ...server.jobs.queued()]).toMatchObject([
      { kind },
    ]);
  },
);

test('J6: an empty answer on a live session is a missing right', async () => {
  const { server } = await openPc({ options: accountWithout('start_backup') });
  await startBackup('Full file');

  await see('This account may not start backups.');
  expect(server.requests.count('start_backup')).toBe(1);
  expect(cards()).toHaveLength(0);
  KINDS.forEach(([name]) => expect(button(name)).toBeDisabled());
});

test.each(KINDS)('J7: %s begins and ends between two polls', async label => {
  const { server, pc } = await openPc({ plan: { endsAtOnce: true } });
  await startBackup(label);
  expect(await result()).toBe('Succeeded');

  await advance(2 * SECOND);
  server.jobs.planNext(pc, {
    endsAtOnce: true,
    outcome: 'failed',
    error: 'Disk is full',
  });
  await startBackup(label);
  expect(await result()).toBe('Failed');
  expect(resultCard()).toHaveTextContent(/Disk is full/);
});

test.each(KINDS)('J8: %s ignores the stop and succeeds', async (_, kind) => {
  const { job } = await openPc({
    running: kind,
    plan: { ...HELD, ignoresStop: true },
  });
  await stopBackup();

  await leaveFor(54 * SECOND);
  expect(card()).toHaveTextContent(/Stopping/);
  await advance(3 * SECOND);
  expect(card()).toHaveTextContent(/Server did not confirm stop/);
  await advance(3 * SECOND);
  job.finish();
  expect(await result()).toBe('Succeeded');
});

test('J9: an incremental that is replaced by a full stays one job', async () => {
  await openPc({ client: { lastFileBackupAt: null } });
  await startBackup('Incremental file');
  await openProgress();
  expect(screen.getByText('Incremental file backup')).toBeOnTheScreen();

  await see('Full file backup');
  expect(results()).toEqual([]);
  expect(await result()).toBe('Succeeded');
});

test.each(IMAGE_KINDS)(
  'J10: %s of C: is one job, and Stop reaches every part',
  async (label, kind) => {
    const { server, job } = await openPc({
      running: kind,
      plan: { held: true },
    });
    job.advance(1);
    const ids = [job.processId, job.systemProcess.id].map(String);
    await advance(2 * SECOND);
    expect(card()).toHaveTextContent(new RegExp(`${label} backup of C:`));

    await stopBackup();
    expect(stopsSent(server).map(({ params }) => params.stop_id)).toEqual(ids);
    await result();
    expect(results()).toEqual(['Stopped']);
  },
);

test.each(KINDS)(
  'J11: after a restart, a stop of %s spares the job that got its id',
  async (_, kind) => {
    const { server, pc, job } = await openPc({ running: kind });
    await advance(6 * SECOND);
    server.restart();
    const other = server.jobs.start(pc, kind, HELD);
    expect(other.processId).toBe(job.processId);

    await stopBackup();
    expect(await result()).toBe('Ended, result unknown');
    await until(card);
    expect(stopsSent(server)).toEqual([]);
  },
);

test('J11: a stop lapses where a long silence hides whether the job is the same', async () => {
  const { server, pc } = await openPc({ running: 'full_file', plan: HELD });
  await server.down();
  server.restart();
  await advance(35 * SECOND);
  await server.up();
  server.jobs.start(pc, 'full_file', HELD);

  await stopBackup();
  await see('Server did not confirm stop');
  expect(stopsSent(server)).toEqual([]);
});

test('J12: a Linux client on 2.4 cannot be asked for an image', async () => {
  await openPc({ options: { version: '2.4.15' }, client: { os: 'linux' } });

  IMAGE_KINDS.forEach(([name]) => expect(button(name)).toBeDisabled());
  FILE_KINDS.forEach(([name]) => expect(button(name)).toBeEnabled());
  expect(
    screen.getByText('This client cannot make image backups.'),
  ).toBeOnTheScreen();
});

test.each(KINDS)(
  'J13: %s is accepted, never runs, and the client goes offline',
  async (label, kind) => {
    const { server, pc } = await openPc({ plan: { neverStarts: true } });
    await startBackup(label);
    await leaveFor(5 * MINUTE);
    expect(card()).toHaveTextContent(/Queued on the server/);
    expect(
      screen.getByText(`${label} backup is already requested.`),
    ).toBeOnTheScreen();

    server.clients.update(pc, { online: false });
    expect(await result()).toBe('Did not start');
    server.clients.update(pc, { online: true });
    await leaveFor(15 * SECOND);
    await startBackup(label);
    expect(server.jobs.running(pc)).toMatchObject([{ kind }]);
  },
);
