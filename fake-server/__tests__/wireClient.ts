import { createHash, pbkdf2Sync } from 'node:crypto';
import http from 'node:http';
import { type FakeServer, type FakeServerOptions, startFakeServer } from '..';

type Form = Record<string, unknown>;

export interface RawReply {
  status?: number;
  headers: http.IncomingHttpHeaders;
  body: string;
}

const started: FakeServer[] = [];

afterEach(async () => {
  jest.useRealTimers();
  await Promise.all(started.splice(0).map(server => server.close()));
});

export async function start(options?: FakeServerOptions) {
  const server = await startFakeServer({ pbkdf2Rounds: 10, ...options });
  started.push(server);
  return server;
}

export function request(url: string, body?: string): Promise<RawReply> {
  return new Promise((resolve, reject) => {
    const method = body === undefined ? 'GET' : 'POST';
    http
      .request(url, { method }, response => {
        const chunks: Buffer[] = [];
        response.on('data', chunk => chunks.push(chunk));
        response.on('end', () =>
          resolve({
            status: response.statusCode,
            headers: response.headers,
            body: Buffer.concat(chunks).toString(),
          }),
        );
      })
      .on('error', reject)
      .end(body);
  });
}

export const post = (server: FakeServer, action: string, form: Form = {}) =>
  request(
    `${server.url}/x?a=${action}`,
    Object.entries(form)
      .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
      .join('&'),
  );

export const parse = (body: string) =>
  body.startsWith('{') ? JSON.parse(body) : body;

export const call = async (server: FakeServer, action: string, form?: Form) =>
  parse((await post(server, action, form)).body);

export async function logIn(
  server: FakeServer,
  username = 'admin',
  password = 'secret',
) {
  const md5 = (text: string) => createHash('md5').update(text).digest();
  const challenge = await call(server, 'salt', { username });
  const { ses, salt, rnd, pbkdf2_rounds: rounds } = challenge;
  const key = pbkdf2Sync(md5(salt + password), salt, rounds, 32, 'sha256');
  const answer = md5(rnd + key.toString('hex')).toString('hex');
  const reply = await call(server, 'login', {
    username,
    ses,
    password: answer,
  });
  const ask = (action: string, form?: Form) =>
    call(server, action, { ...form, ses });
  return { ses, challenge, reply, ask };
}

/** A server with one healthy client, "pc", and an administrator signed in. */
export async function signedIn(options?: FakeServerOptions) {
  const server = await start(options);
  const pc = server.clients.add('pc');
  const { ask, ses } = await logIn(server);
  const poll = async () =>
    (await ask('progress', { with_lastacts: 0 })).progress;
  return {
    server,
    pc,
    ses,
    ask,
    poll,
    row: async () => (await ask('status')).status[0],
    startBackup: (kind: string) =>
      ask('start_backup', { start_client: pc.id, start_type: kind }),
    stop: (id: number) =>
      ask('progress', { stop_clientid: pc.id, stop_id: id }),
    newestLog: async () => {
      const [row] = (await ask('logs', { ll: 0 })).logs;
      return { ...row, ...(await ask('logs', { logid: row.id })).log };
    },
    /** Polls until nothing runs, and returns each list of processes. */
    pollToEnd: async () => {
      const seen = [];
      for (let list = await poll(); list.length > 0; list = await poll()) {
        seen.push(list);
      }
      return seen;
    },
  };
}
