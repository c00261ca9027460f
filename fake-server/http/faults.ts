import type { Fields, Params } from '../wire';

/** Fields can be combined, such as a delay and a status. */
export interface Fault {
  /** Affects only the requests that pass this test. */
  when?: (params: Params) => boolean;
  /** Resets the connection before or after the server has acted. */
  drop?: 'before' | 'after';
  /** Ends the body early: halfway, or after that many bytes. */
  cut?: true | number;
  /** Holds the reply back, on the global setTimeout. */
  delayMs?: number;
  /** Holds the reply back until `release()`. */
  hang?: boolean;
  /** With a delay or a hang: act after the wait instead of before it. */
  actLate?: boolean;
  /** These three answer as a proxy would: the server never acts. */
  status?: number;
  redirect?: string;
  body?: string | object;
  headers?: Record<string, string>;
  /** Edits the parsed reply in place, or returns a new object or raw text. */
  transform?: (reply: Fields) => unknown;
}

/** A fault in force. */
export class ArmedFault {
  hits = 0;
  /** Resolves once a request has met the fault. */
  readonly reached: Promise<void>;
  readonly released: Promise<void>;
  readonly fault: Fault;
  private readonly action: string;
  private left: number;
  private markReached = (): void => {};
  private markReleased = (): void => {};

  constructor(action: string, fault: Fault, times: number) {
    this.action = action;
    this.fault = fault;
    this.left = times;
    this.reached = new Promise(resolve => {
      this.markReached = resolve;
    });
    this.released = new Promise(resolve => {
      this.markReleased = resolve;
    });
  }

  /** Ends the fault, and lets the requests that it holds go on. */
  release(): void {
    this.left = 0;
    this.markReleased();
  }

  claim(action: string, params: Params): boolean {
    const applies =
      this.left > 0 &&
      (this.action === '*' || this.action === action) &&
      (this.fault.when?.(params) ?? true);
    if (applies) {
      this.left--;
      this.hits++;
      this.markReached();
    }
    return applies;
  }
}

/** An action is its wire name, `page` for static files, or `*` for any. */
export class Faults {
  private armed: ArmedFault[] = [];

  once(action: string, fault: Fault): ArmedFault {
    return this.times(1, action, fault);
  }

  always(action: string, fault: Fault): ArmedFault {
    return this.times(Infinity, action, fault);
  }

  times(count: number, action: string, fault: Fault): ArmedFault {
    const armed = new ArmedFault(action, fault, count);
    this.armed.push(armed);
    return armed;
  }

  clear(): void {
    this.armed.forEach(armed => armed.release());
    this.armed = [];
  }

  /** The oldest fault that applies to a request. */
  claim(action: string, params: Params): ArmedFault | undefined {
    return this.armed.find(armed => armed.claim(action, params));
  }
}
