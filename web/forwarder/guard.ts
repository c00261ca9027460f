import type { IncomingMessage, ServerResponse } from 'node:http';

export const LOOPBACK = '127.0.0.1';

export type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

function isFromOwnPage({ headers, socket }: IncomingMessage): boolean {
  const ownHosts = [LOOPBACK, 'localhost'].map(
    name => new URL(`http://${name}:${socket.localPort}`).host,
  );
  return (
    // Any other name may be a foreign site that resolves to this machine.
    ownHosts.includes(headers.host ?? '') &&
    (headers.origin === undefined ||
      headers.origin === `http://${headers.host}`)
  );
}

/** Keeps other sites from using the preview as a way into the user's network. */
export const refuseStrangers: Middleware = (request, response, next) => {
  if (isFromOwnPage(request)) {
    next();
  } else {
    response.writeHead(403).end('The preview answers only its own page.');
  }
};
