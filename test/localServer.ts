import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { selfSignedCertificate } from './selfSignedCertificate';

const running = new Set<http.Server>();

function stop(server: http.Server): Promise<unknown> {
  running.delete(server);
  server.closeAllConnections();
  return new Promise(resolve => server.close(resolve));
}

afterEach(() => Promise.all([...running].map(stop)));

async function listen(server: http.Server): Promise<number> {
  running.add(server);
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  return (server.address() as AddressInfo).port;
}

/** Serves on loopback until the test ends, and gives the origin. */
export async function serve(handler: http.RequestListener): Promise<string> {
  return `http://127.0.0.1:${await listen(http.createServer(handler))}`;
}

/** The same over TLS, with a certificate that nobody trusts. */
export async function serveUntrusted(
  handler: http.RequestListener,
): Promise<string> {
  const server = https.createServer(selfSignedCertificate(), handler);
  return `https://127.0.0.1:${await listen(server)}`;
}

/** An origin where nothing listens. */
export async function closedOrigin(): Promise<string> {
  const server = http.createServer();
  const port = await listen(server);
  await stop(server);
  return `http://127.0.0.1:${port}`;
}
