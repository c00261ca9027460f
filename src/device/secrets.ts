import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from './types';

const SERVICE_PREFIX = 'org.backupmonitor.server.';

const serviceOf = (serverId: string): string => SERVICE_PREFIX + serverId;

export const secrets: SecretStore = {
  async read(serverId) {
    const entry = await getGenericPassword({ service: serviceOf(serverId) });
    return entry ? entry.password : null;
  },

  async write(serverId, secret) {
    const saved = await setGenericPassword(serverId, secret, {
      service: serviceOf(serverId),
      // The background check reads it while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not save the credential.');
    }
  },

  async remove(serverId) {
    if (!(await resetGenericPassword({ service: serviceOf(serverId) }))) {
      throw new Error('The keychain did not remove the credential.');
    }
  },

  async serverIds() {
    const services = await getAllGenericPasswordServices();
    return services
      .filter(service => service.startsWith(SERVICE_PREFIX))
      .map(service => service.slice(SERVICE_PREFIX.length));
  },
};
