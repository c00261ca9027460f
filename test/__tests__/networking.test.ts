import axios from 'axios';
import { advance, complete, controlClock, settle } from '../clock';
import { closedOrigin, serve, serveUntrusted } from '../localServer';
import { network } from '../native';

const http = axios.create({ timeout: 10_000, validateStatus: null });
const answerOk = (_request, response) => response.end('ok');

const failureOf = url =>
  http.get(url).then(
    () => null,
    error => ({ code: error.code, text: error.request.responseText }),
  );

test("axios goes through React Native's XMLHttpRequest to a real server", async () => {
  const origin = await serve((request, response) => request.pipe(response));
  const response = await http.post(`${origin}/x`, 'name=Büro');
  expect(response.request).toBeInstanceOf(XMLHttpRequest);
  expect(response.data).toBe('name=Büro');
  expect(response.request.responseURL).toBe(`${origin}/x`);
  expect(network.requests).toMatchObject([{ method: 'POST', timeout: 10_000 }]);
});

describe.each([
  ['a closed port', closedOrigin, /Failed to connect/, /Could not connect/],
  [
    'an outside host',
    async () => 'http://backup.invalid',
    /Unable to resolve host "backup.invalid"/,
    /hostname could not be found/,
  ],
  [
    'an untrusted certificate',
    () => serveUntrusted(answerOk),
    /Trust anchor/,
    /certificate for this server is invalid/,
  ],
  [
    'TLS to a plain port',
    async () => (await serve(answerOk)).replace('http', 'https'),
    /Unable to parse TLS packet header/,
    /SSL error/,
  ],
  [
    'a reply cut short',
    () =>
      serve((request, response) =>
        response.write('half', () => request.socket.destroy()),
      ),
    /unexpected end of stream/,
    /connection was lost/,
  ],
])('%s', (_name, origin, android, ios) => {
  test.each([
    ['android', android],
    ['ios', ios],
  ])('fails in the words of %s', async (phone, words) => {
    network.phone = phone;
    expect(await failureOf(await origin())).toEqual({
      code: 'ERR_NETWORK',
      text: expect.stringMatching(words),
    });
  });
});

test.each([
  ['android', { code: 'ERR_NETWORK', text: 'timeout' }],
  ['ios', { code: 'ECONNABORTED', text: 'The request timed out.' }],
])('a held request times out on the fake clock on %s', async (phone, want) => {
  controlClock();
  network.phone = phone;
  const failure = failureOf(await serve(() => {}));
  await advance(9_999);
  expect(network.inFlight()).toBe(1);
  await advance(1);
  expect(network.inFlight()).toBe(0);
  expect(await failure).toEqual(want);
});

test('settling picks up a held reply once it is released', async () => {
  controlClock();
  let held;
  const origin = await serve((_request, response) => (held = response));
  const received = jest.fn();
  void http.get(origin).then(received);
  await settle();
  expect(received).not.toHaveBeenCalled();
  held.end('late');
  await settle();
  expect(received).toHaveBeenCalled();
});

test('a poll loop runs in step with the fake clock', async () => {
  controlClock(0);
  const times = [];
  const origin = await serve((_request, response) => {
    times.push(Date.now());
    response.end();
  });
  const poll = () => http.get(origin).then(() => setTimeout(poll, 2000));
  void poll();
  await advance(6000);
  expect(times).toEqual([0, 2000, 4000, 6000]);
});

test('complete passes just the time that the work needs', async () => {
  controlClock(0);
  await complete(new Promise(resolve => setTimeout(resolve, 5000)));
  expect(Date.now()).toBe(5000);
});

test('redirects are followed only when switched on', async () => {
  const target = await serve((request, response) => request.pipe(response));
  const origin = await serve((_request, response) =>
    response.writeHead(307, { location: `${target}/moved` }).end(),
  );
  expect(await http.post(origin, 'a=1')).toMatchObject({
    status: 307,
    headers: { location: `${target}/moved` },
  });
  network.followsRedirects = true;
  const followed = await http.post(origin, 'a=1');
  expect(followed.data).toBe('a=1');
  expect(followed.request.responseURL).toBe(`${target}/moved`);
});
