import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore } from '@/platform/storage';

export const secureStore: SecureStore = {
  async getSecret(key) {
    try {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    } catch {
      // The keystore lost the key. The library has no error code that singles out this case.
      return null;
    }
  },
  async setSecret(key, secret) {
    await setGenericPassword(key, secret, {
      service: key,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
