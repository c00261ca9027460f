import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createFaults } from './faults';

// Android's CursorWindow: a larger value is written but cannot be read back.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

const faults = createFaults<'read' | 'write' | 'remove' | 'list'>('Storage');
const databases = new Map<string, Map<string, string>>();

export const asyncStorage = {
  /** The live contents of one database, to seed or damage. */
  database(name: string): Map<string, string> {
    const values = databases.get(name) ?? new Map<string, string>();
    databases.set(name, values);
    return values;
  },
  /** A copy of what all databases hold. */
  entries: (): Record<string, string> =>
    Object.fromEntries([...databases.values()].flatMap(values => [...values])),
  /** Everything stored as one text, to search for a secret. */
  dump: (): string => Object.entries(asyncStorage.entries()).flat().join('\n'),
  fail: faults.fail,
  recover: faults.recover,
  reset(): void {
    databases.forEach(values => values.clear());
    faults.recover();
  },
};

export function createAsyncStorage(name: string): AsyncStorage {
  const values = asyncStorage.database(name);

  function read(key: string): string | null {
    const value = values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  const storage: AsyncStorage = {
    async getMany(keys) {
      faults.throwIfFailing('read');
      return Object.fromEntries(keys.map(key => [key, read(key)]));
    },
    async setMany(entries) {
      faults.throwIfFailing('write');
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      faults.throwIfFailing('remove');
      keys.forEach(key => values.delete(key));
    },
    async getAllKeys() {
      faults.throwIfFailing('list');
      return [...values.keys()];
    },
    getItem: async key => (await storage.getMany([key]))[key] ?? null,
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: key => storage.removeMany([key]),
    clear: () => storage.removeMany([...values.keys()]),
  };
  return storage;
}
