import { MINUTE } from '..';
import { loadLoginVectors } from '../../test/recordings';
import { challengeAnswer, storedHash } from '../passwords';
import { call, logIn, request, signedIn, start } from './wireClient';

it('hashes every password as a real server accepted it', () => {
  const vectors = loadLoginVectors().accepted.filter(
    v => v.passwordEncoding !== 'latin1',
  );
  expect(vectors.length).toBeGreaterThan(5);
  for (const { password, passwordEncoding, salt, rnd, ...vector } of vectors) {
    const encoding = passwordEncoding === 'utf8' ? 'utf8' : 'webui';
    const hash = storedHash(password, encoding, salt, vector.pbkdf2_rounds);
    expect(challengeAnswer(rnd, hash)).toBe(vector.passwordField);
  }
});

it('takes a non-ASCII password only in the form it was set in', async () => {
  const server = await start({
    accounts: [{ username: 'admin', password: 'пароль' }],
  });
  expect((await logIn(server, 'admin', 'пароль')).reply.error).toBe(2);
  server.accounts.setPassword('admin', 'пароль', 'utf8');
  expect((await logIn(server, 'admin', 'пароль')).reply.success).toBe(true);
});

it('expires a session after 30 idle minutes, on fake timers too', async () => {
  jest.useFakeTimers();
  const { ask } = await signedIn();
  for (let round = 0; round < 2; round++) {
    jest.advanceTimersByTime(29 * MINUTE);
    expect((await ask('status')).error).toBeUndefined();
  }
  jest.advanceTimersByTime(31 * MINUTE);
  expect(await ask('status')).toEqual({ error: 1 });
});

it.each([
  ['2.5.33', 3],
  ['2.4.15', undefined],
])('on %s, answers error %s after 11 failures', async (version, error) => {
  const { server, ask } = await signedIn({ version });
  for (let attempt = 0; attempt < 11; attempt++) {
    expect((await call(server, 'salt', { username: 'Admin' })).error).toBe(0);
  }
  expect((await call(server, 'salt', { username: 'admin' })).error).toBe(error);
  expect((await call(server, 'login')).error).toBe(error);
  expect((await ask('status')).error).toBeUndefined();
  server.clock.advance(10 * MINUTE);
  expect((await logIn(server)).reply.success).toBe(true);
});

it('knows only login while it is starting', async () => {
  const server = await start({ flags: { starting: true } });
  const probe = await call(server, 'login');
  expect(probe.upgrading_database).toBe(true);
  expect(probe).not.toHaveProperty('success');
  expect(await call(server, 'salt')).toBe('Error: Unknown action [salt]');
});

it('reads forms as the real server does', async () => {
  const server = await start();
  await request(`${server.url}/x?a=salt&ses=1`, "a=1$b=x+%C3%A4%00'&a=2");
  expect(server.requests.list('salt')[0]?.params).toEqual({
    a: '1',
    b: "x ä''",
  });
});
