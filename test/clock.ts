import { setImmediate as nextTurn } from 'node:timers/promises';
import { act } from 'react';
import { network } from './native';

// React renders at least this often in fake time.
const SLICE_MS = 100;
const DEFAULT_PATIENCE_MS = 30_000;

afterEach(() => {
  jest.useRealTimers();
});

/** Freezes time until the test ends. Sockets and promises stay real. */
export function controlClock(now: number | Date = Date.now()): void {
  jest.useFakeTimers({
    now,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
}

function runDueTimers(): void {
  if ('clock' in setTimeout) {
    jest.advanceTimersByTime(0);
  }
}

/** Lets requests, what they cause, and rendering finish. No fake time passes. */
export async function settle(): Promise<void> {
  let sent: number;
  do {
    sent = network.requests.length;
    await act(async () => {
      await network.whenIdle();
      runDueTimers();
      await nextTurn();
    });
  } while (network.isBusy() || network.requests.length !== sent);
}

/** Jumps from timer to timer, so idle hours cost nothing. */
async function runClock(ms: number, isDone: () => boolean): Promise<void> {
  let timeIsUp = false;
  const limit = setTimeout(() => (timeIsUp = true), ms);
  await settle();
  while (!isDone() && !timeIsUp) {
    const sliceEnd = Date.now() + SLICE_MS;
    await act(async () => {
      do {
        jest.advanceTimersToNextTimer();
        await nextTurn();
      } while (!timeIsUp && !network.isBusy() && Date.now() < sliceEnd);
    });
    await settle();
  }
  clearTimeout(limit);
}

/** Passes fake time. A request is answered at the instant it is sent. */
export function advance(ms: number): Promise<void> {
  return runClock(ms, () => false);
}

/** `waitFor` on the controlled clock: passes time until `check` stops throwing. */
export async function until<T>(
  check: () => T,
  withinMs = DEFAULT_PATIENCE_MS,
): Promise<T> {
  await runClock(withinMs, () => {
    try {
      check();
      return true;
    } catch {
      return false;
    }
  });
  return check();
}

/** Awaits work that needs fake time to pass, such as a timeout. */
export async function complete<T>(
  work: Promise<T>,
  withinMs = DEFAULT_PATIENCE_MS,
): Promise<T> {
  let ended = false;
  const end = (): boolean => (ended = true);
  work.then(end, end);
  await runClock(withinMs, () => ended);
  if (!ended) {
    throw new Error(`Still pending after ${withinMs} ms of fake time`);
  }
  return work;
}
