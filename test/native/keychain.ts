import { createFaults } from './faults';

type Options = { service?: string } & Record<string, unknown>;

export interface KeychainItem {
  username: string;
  password: string;
  /** What it was saved with, such as `accessible`. */
  options: Options;
}

const STORAGE = 'keychain';
const faults = createFaults<'read' | 'write' | 'remove' | 'list'>('Keychain');
const serviceOf = (options?: Options): string => options?.service ?? '';

export const keychain = {
  /** By service. */
  items: new Map<string, KeychainItem>(),
  fail: faults.fail,
  recover: faults.recover,
  /** Everything stored as one text, to search for a secret. */
  dump: (): string =>
    JSON.stringify(
      [...keychain.items].map(([service, { username, password }]) => [
        service,
        username,
        password,
      ]),
    ),
  reset(): void {
    keychain.items.clear();
    faults.recover();
  },
};

export const keychainModule = {
  async setGenericPasswordForOptions(
    options: Options,
    username: string,
    password: string,
  ) {
    faults.throwIfFailing('write');
    if (!username || !password) {
      throw new Error('you passed empty or null username/password');
    }
    const service = serviceOf(options);
    keychain.items.set(service, { username, password, options });
    return { service, storage: STORAGE };
  },
  async getGenericPasswordForOptions(options?: Options) {
    faults.throwIfFailing('read');
    const service = serviceOf(options);
    const item = keychain.items.get(service);
    if (!item) {
      return false;
    }
    const { username, password } = item;
    return { service, username, password, storage: STORAGE };
  },
  async hasGenericPasswordForOptions(options?: Options) {
    faults.throwIfFailing('read');
    return keychain.items.has(serviceOf(options));
  },
  async resetGenericPasswordForOptions(options?: Options) {
    faults.throwIfFailing('remove');
    keychain.items.delete(serviceOf(options));
    return true;
  },
  async getAllGenericPasswordServices() {
    faults.throwIfFailing('list');
    return [...keychain.items.keys()];
  },
};
