// Keychain on react-native-keychain.

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../services/device/storage';

const SERVICE = 'app.waykeep.session';

export const nativeKeychain: Keychain = {
  // Before the first unlock after a restart, iOS rejects the read with
  // E_AUTH_INTERACTION_NOT_ALLOWED. That must not look like a sign-out.
  async readToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    // A check-in or a location upload needs the token while the phone is locked.
    const result = await setGenericPassword('token', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result)
      throw new Error(`Keychain write failed for service=${SERVICE}`);
  },

  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
