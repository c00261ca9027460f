import type { ServerResponse } from 'node:http';
import { encodeJson, type Fields } from '../wire';
import type { ArmedFault, Fault } from './faults';
import { type Reply, send, textReply } from './reply';

const toBody = (value: unknown): string =>
  typeof value === 'string' ? value : encodeJson(value);

function proxyReply(fault: Fault): Reply | undefined {
  const { status, redirect, body } = fault;
  if (redirect !== undefined) {
    return { status: status ?? 302, headers: { Location: redirect }, body: '' };
  }
  if (status === undefined && body === undefined) {
    return undefined;
  }
  const page = `<html><body><h1>${status}</h1></body></html>`;
  const type = typeof body === 'object' ? 'application/json' : 'text/html';
  return textReply(status ?? 200, toBody(body ?? page), type);
}

function damagedBody({ body }: Reply, { transform, cut }: Fault): Buffer {
  let text = body;
  if (transform && body.startsWith('{')) {
    const parsed = JSON.parse(body) as Fields;
    text = toBody(transform(parsed) ?? parsed);
  }
  const bytes = Buffer.from(text);
  return bytes.subarray(0, cut === true ? Math.floor(bytes.length / 2) : cut);
}

/** One request's way back to its caller, through whatever fault it met. */
export class Exchange {
  /** Resolves when the connection is gone, for whatever reason. */
  readonly closed: Promise<void>;
  private readonly response: ServerResponse;

  constructor(response: ServerResponse) {
    this.response = response;
    this.closed = new Promise(resolve => response.once('close', resolve));
  }

  /** Ends early with the connection, so that no timer outlives it. */
  wait(ms: number): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, ms);
      void this.closed.then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  /** Returns the number of body bytes sent. */
  async answer(act: () => Promise<Reply>, armed?: ArmedFault): Promise<number> {
    const fault = armed?.fault ?? {};
    if (fault.actLate) {
      await this.holdBack(armed);
    }
    const reply =
      fault.drop === 'before'
        ? undefined
        : (proxyReply(fault) ?? (await act()));
    if (!fault.actLate) {
      await this.holdBack(armed);
    }
    if (!reply || fault.drop || this.response.destroyed) {
      this.response.destroy();
      return 0;
    }
    const body = damagedBody(reply, fault);
    const headers = { ...reply.headers, ...fault.headers };
    send(this.response, { ...reply, headers }, body);
    return body.length;
  }

  private async holdBack(armed?: ArmedFault): Promise<void> {
    if (armed?.fault.hang) {
      await Promise.race([armed.released, this.closed]);
    }
    if (armed?.fault.delayMs) {
      await Promise.race([armed.released, this.wait(armed.fault.delayMs)]);
    }
  }
}
