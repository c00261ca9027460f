import { keychain } from '../../../test/native';
import { startPhone } from './startPhone';

it('keeps text across a restart, with null for what is missing', async () => {
  await startPhone('ios').storage.write({ a: '1', b: '2' });
  const { storage } = startPhone('ios');
  await storage.remove(['b']);

  expect(await storage.read(['a', 'b'])).toEqual({ a: '1', b: null });
  expect(await storage.keys()).toEqual(['a']);
});

it('saves a secret for this device only, readable while locked', async () => {
  await startPhone('ios').secrets.write('office', 'secret');

  const { options } = [...keychain.items.values()][0]!;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options).not.toHaveProperty('accessControl');
});

it('keeps servers apart and lists only its own entries', async () => {
  const { secrets } = startPhone('ios');
  keychain.items.set('other', { username: 'u', password: 'p', options: {} });
  await secrets.write('office', 'one');
  await secrets.write('home', 'two');
  await secrets.remove('office');

  expect(await secrets.read('office')).toBeNull();
  expect(await secrets.read('home')).toBe('two');
  expect(await secrets.serverIds()).toEqual(['home']);
});

it('does not mistake a failed read for a missing secret', async () => {
  keychain.fail('read');
  await expect(startPhone('ios').secrets.read('office')).rejects.toThrow();
});

it('throws when the keychain answers false', async () => {
  const { secrets } = startPhone('ios');
  const native = require('react-native').NativeModules.RNKeychainManager;
  jest.spyOn(native, 'setGenericPasswordForOptions').mockResolvedValue(false);
  jest.spyOn(native, 'resetGenericPasswordForOptions').mockResolvedValue(false);

  await expect(secrets.write('office', 'one')).rejects.toThrow('did not save');
  await expect(secrets.remove('office')).rejects.toThrow('did not remove');
});

afterEach(() => jest.restoreAllMocks());
