import { MINUTE, seededFleet } from '../../../../fake-server';
import { advance } from '../../../../test/clock';
import { monitorServer } from '../../../../test/monitoring';
import { appState, asyncStorage } from '../../../../test/native';
import { serve } from '../../../../test/phone';

const MEGABYTE = 1_000_000;

const bytesOf = calls => calls.reduce((sum, { bytes }) => sum + bytes, 0);
const namesOf = clients => clients.map(({ name }) => name).sort();
const namesWith = (app, health) =>
  namesOf(
    app
      .state()
      .clients.filter(client => client.health === health)
      .map(({ report }) => report),
  );

async function seeded(size) {
  const server = await serve();
  const fleet = seededFleet(server, size, 1);
  server.jobs.running().forEach(job => job.finish('succeeded'));
  return { server, fleet };
}

function expectWithinBudget(calls) {
  const beyondSteady = calls.slice(2);
  expect(beyondSteady.length).toBeLessThanOrEqual(20);
  expect(bytesOf(beyondSteady)).toBeLessThanOrEqual(MEGABYTE);
}

test.each([20, 2000])(
  'a settled, idle fleet of %i costs 8 calls a minute and stores only the time',
  async size => {
    const server = await serve();
    for (let count = 0; count < size; count++) {
      server.clients.add();
    }
    server.history.record(1, { outcome: 'failed' });
    server.history.record(2, { outcome: 'issues' });
    server.clients.update(3, { online: false });
    const app = await monitorServer(server);
    await app.refreshUntilSteady();
    const { clients } = app.state();
    const stored = asyncStorage.entries();
    app.monitor.watch();
    server.requests.clear();
    await advance(MINUTE);

    expect(server.requests.list().map(({ action }) => action)).toEqual(
      Array(4).fill(['status', 'logs']).flat(),
    );
    expect(app.state().clients).toBe(clients);
    const entries = Object.entries(asyncStorage.entries());
    expect(
      entries.filter(([key, text]) => stored[key] !== text).map(([key]) => key),
    ).toEqual([expect.stringMatching(/\/times$/)]);
    for (const [, text] of entries) {
      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MEGABYTE);
    }

    appState.set('background');
    server.requests.clear();
    await advance(10 * MINUTE);
    expect(server.requests.count()).toBe(0);
  },
);

test('the first pass over 40 clients finds every failure in under 20 log calls', async () => {
  const { server, fleet } = await seeded(40);
  const app = await monitorServer(server);

  expect(namesWith(app, 'failed')).toEqual(
    namesOf([...fleet.failed, ...fleet.imageFailed]),
  );
  expect(namesWith(app, 'checking')).toEqual([]);
  expect(server.requests.count('logs')).toBeLessThan(20);
  expect(server.requests.bytes('logs')).toBeLessThan(140_000);
  (await app.refreshUntilSteady()).forEach(expectWithinBudget);
});

test('the first pass over 1,000 clients keeps to its budget, and resumes after a restart', async () => {
  const { server, fleet } = await seeded(1000);
  const sweepCalls = () =>
    server.requests.list('logs').filter(({ params }) => params.filter);
  let app = await monitorServer(server);
  expect(namesWith(app, 'failed')).toEqual(
    expect.arrayContaining(namesOf(fleet.failed)),
  );
  expect(sweepCalls().length).toBeLessThanOrEqual(16);

  server.requests.clear();
  for (let count = 0; count < 20 && sweepCalls().length === 0; count++) {
    await app.refresh();
  }
  const checking = namesWith(app, 'checking');
  expect(sweepCalls()).not.toEqual([]);
  expect(checking).not.toEqual([]);
  app.quit();
  app = await monitorServer(server);
  expect(namesWith(app, 'checking')).toEqual(checking);
  (await app.refreshUntilSteady()).forEach(expectWithinBudget);

  const questions = server.requests
    .list('logs')
    .map(
      ({ params }) => params.filter ?? (params.logid && `text ${params.logid}`),
    )
    .filter(Boolean);
  expect(new Set(questions).size).toBe(questions.length);
  expect(questions.length).toBeLessThan(170);
  expect(server.requests.count('settings')).toBe(100);
  expect(namesWith(app, 'failed')).toEqual(
    namesOf([...fleet.failed, ...fleet.imageFailed]),
  );
  expect(namesWith(app, 'stale')).toEqual(namesOf(fleet.stale));
  expect(namesWith(app, 'issues')).toEqual(namesOf(fleet.noisy));
  expect([...namesWith(app, 'checking'), ...namesWith(app, 'unknown')]).toEqual(
    [],
  );
});

test('a change to one client leaves the objects of the others as they were', async () => {
  const { server, fleet } = await seeded(40);
  const app = await monitorServer(server);
  await app.refreshUntilSteady();
  const before = new Set(app.state().clients);
  server.history.record(fleet.healthy[0], { outcome: 'failed' });
  await app.refresh();

  expect(
    app.state().clients.filter(client => !before.has(client)),
  ).toMatchObject([{ report: { id: fleet.healthy[0].id } }]);
});
