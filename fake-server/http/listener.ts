import http from 'node:http';
import https from 'node:https';
import type { AddressInfo, Socket } from 'node:net';

export const LOOPBACK = '127.0.0.1';

export interface TlsOptions {
  key: string | Buffer;
  cert: string | Buffer;
}

/** A loopback port that can be closed and opened again. */
export class Listener {
  port: number;
  private readonly server: http.Server;
  private readonly sockets = new Set<Socket>();

  constructor(handle: http.RequestListener, port: number, tls?: TlsOptions) {
    this.port = port;
    this.server = tls
      ? https.createServer(tls, handle)
      : http.createServer(handle);
    this.server.on('connection', socket => {
      this.sockets.add(socket);
      socket.once('close', () => this.sockets.delete(socket));
    });
  }

  async open(): Promise<void> {
    if (this.server.listening) {
      return;
    }
    await new Promise<void>((resolve, reject) => {
      this.server.once('error', reject);
      this.server.listen(this.port, LOOPBACK, () => {
        this.server.off('error', reject);
        resolve();
      });
    });
    this.port = (this.server.address() as AddressInfo).port;
  }

  dropConnections(): void {
    this.sockets.forEach(socket => socket.destroy());
  }

  close(): Promise<void> {
    return new Promise(resolve => {
      this.server.close(() => resolve());
      this.dropConnections();
    });
  }
}
