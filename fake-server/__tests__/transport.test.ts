import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR, SECOND } from '..';
import { call, post, request, signedIn, start } from './wireClient';

it('answers 200 with no length, chunks or date', async () => {
  const server = await start();
  const { status, headers } = await post(server, 'status');
  expect(status).toBe(200);
  expect(Object.keys(headers).sort()).toEqual([
    'cache-control',
    'connection',
    'content-type',
    'x-frame-options',
  ]);
  expect(await post(server, 'logout')).toMatchObject({
    status: 200,
    body: 'Error: Unknown action [logout]',
  });
});

it('tells its version in the page, or else in the script', async () => {
  const server = await start({ pathPrefix: '/urbackup' });
  const page = async () => (await request(`${server.url}/`)).body;
  expect(await page()).toContain('id="server_version_full">2.5.33 Rev.');
  server.flags.versionIn = 'script';
  expect(await page()).toContain('$version_full$');
  const [script] = (await page()).match(/js\/urbackup[^"]+/)!;
  expect((await request(`${server.url}/${script}`)).body).toContain(
    'g.current_version=2005003300;',
  );
  const outside = `http://${server.host}:${server.port}/x?a=login`;
  expect((await request(outside, '')).status).toBe(404);
});

it.each([
  ['before', 0],
  ['after', 1],
] as const)('drops a connection %s acting', async (drop, jobs) => {
  const { server, startBackup } = await signedIn();
  server.faults.once('start_backup', { drop });
  await expect(startBackup('incr_file')).rejects.toThrow();
  expect(server.jobs.running()).toHaveLength(jobs);
});

it('spoils replies as often as asked', async () => {
  const server = await start();
  server.faults.times(2, 'login', { status: 502 });
  server.faults.once('*', { redirect: '/elsewhere' });
  server.faults.once('login', { cut: 5 });
  server.faults.once('login', { transform: () => ({ other: 'product' }) });
  const next = () => post(server, 'login');
  expect([(await next()).status, (await next()).status]).toEqual([502, 502]);
  expect((await next()).headers.location).toBe('/elsewhere');
  expect((await next()).body).toHaveLength(5);
  expect(await call(server, 'login')).toEqual({ other: 'product' });
  expect((await call(server, 'login')).api_version).toBe(2);
});

it('makes a session wait for its slow call', async () => {
  const { server, ask } = await signedIn();
  const hang = server.faults.once('logs', { hang: true });
  const slow = ask('logs');
  await hang.reached;
  const next = ask('status');
  await call(server, 'login');
  expect(server.requests.list('status')).toMatchObject([{ bytes: 0 }]);
  hang.release();
  await Promise.all([slow, next]);
});

it('delays on fake timers, and closes without waiting', async () => {
  jest.useFakeTimers();
  const server = await start();
  server.faults.always('login', { delayMs: HOUR });
  const ask = async () => {
    const reply = call(server, 'login');
    while (jest.getTimerCount() === 0) {
      await nextTurn();
    }
    return { reply };
  };
  const first = await ask();
  jest.advanceTimersByTime(HOUR);
  expect((await first.reply).api_version).toBe(2);
  const second = await ask();
  await Promise.all([server.close(), second.reply.catch(() => null)]);
});

it('long-polls a live log with nothing new', async () => {
  jest.useFakeTimers();
  const { server, pc, ask } = await signedIn();
  const reply = ask('livelog', { clientid: pc.id, lastid: 5 });
  while (jest.getTimerCount() === 0) {
    await nextTurn();
  }
  await jest.advanceTimersByTimeAsync(9 * SECOND);
  expect(server.requests.bytes('livelog')).toBe(0);
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(await reply).toEqual({ logdata: [] });
});

it('comes back on the same port with its sessions', async () => {
  const { server, ask } = await signedIn();
  await server.down();
  await expect(ask('status')).rejects.toThrow('ECONNREFUSED');
  await server.up();
  expect((await ask('status')).status).toHaveLength(1);
});
