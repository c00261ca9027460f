export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toUnixSeconds = (ms: number): number => Math.floor(ms / SECOND);

/** The server's clock. It follows Date.now(), so fake timers move it too. */
export class Clock {
  /** How far the server is ahead of its callers. */
  offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  ago(ms: number): number {
    return this.now() - ms;
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }
}
