import type { AppStorage } from './types';

// Other programs use the same localhost origin on other days.
const PREFIX = 'backup-monitor/';

const stored = (key: string): string | null =>
  localStorage.getItem(PREFIX + key);

const forget = (key: string): void => localStorage.removeItem(PREFIX + key);

const store = ([key, value]: [string, string | null]): void => {
  if (value !== null) {
    localStorage.setItem(PREFIX + key, value);
  }
};

export const storage: AppStorage = {
  read: async keys => Object.fromEntries(keys.map(key => [key, stored(key)])),

  async write(entries) {
    const keys = Object.keys(entries);
    const before = keys.map((key): [string, string | null] => [
      key,
      stored(key),
    ]);
    try {
      Object.entries(entries).forEach(store);
    } catch (error) {
      // Over quota, and localStorage has no transactions.
      keys.forEach(forget);
      before.forEach(store);
      throw error;
    }
  },

  remove: async keys => keys.forEach(forget),

  keys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(PREFIX))
      .map(key => key.slice(PREFIX.length)),
};
