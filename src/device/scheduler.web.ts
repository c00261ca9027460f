import type { Scheduler } from './types';

const MINUTE_MS = 60_000;

let timer: number | undefined;
let period: number | undefined;
let latestCheck: () => Promise<void>;

export const scheduler: Scheduler = {
  async repeat(minutes, check) {
    latestCheck = check;
    // Restarting an unchanged timer would put the next check off.
    if (minutes !== period) {
      period = minutes;
      window.clearInterval(timer);
      timer = window.setInterval(() => latestCheck(), minutes * MINUTE_MS);
    }
  },
};
