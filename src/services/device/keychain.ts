import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';

const service = 'rotapenny.entitlement';

export const deviceKeychain: Keychain = {
  async read() {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async write(text) {
    await setGenericPassword('entitlement', text, {
      service,
      // A background refresh can read it, and no backup carries it elsewhere.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
};
