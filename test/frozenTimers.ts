import path from 'node:path';

const OUTSIDE_THE_APP = ['test', 'fake-server'].map(
  folder => path.join(__dirname, '..', folder) + path.sep,
);

/**
 * Android runs no JavaScript timers behind the screen, while native timeouts and
 * the server go on. All share one fake clock here, so a timer is told apart by the
 * file that set it. Call this after the clock is controlled and before the app starts.
 */
export function freezableTimers() {
  const overdue = new Map();
  let frozen = false;

  for (const name of ['setTimeout', 'setInterval']) {
    globalThis[name] = new Proxy(globalThis[name], {
      apply(setTimer, _, [callback, ...rest]) {
        const caller = new Error().stack.split('\n')[2];
        if (OUTSIDE_THE_APP.some(folder => caller.includes(folder))) {
          return setTimer(callback, ...rest);
        }
        const timer = setTimer(
          (...args) =>
            frozen
              ? overdue.set(timer, () => callback(...args))
              : callback(...args),
          ...rest,
        );
        return timer;
      },
    });
  }
  for (const name of ['clearTimeout', 'clearInterval']) {
    globalThis[name] = new Proxy(globalThis[name], {
      apply(clearTimer, _, [timer]) {
        overdue.delete(timer);
        return clearTimer(timer);
      },
    });
  }

  return {
    /** How many of the app's timers are due and have not run. */
    overdue: () => overdue.size,
    freeze() {
      frozen = true;
    },
    thaw() {
      frozen = false;
      overdue.forEach(run => run());
      overdue.clear();
    },
  };
}
