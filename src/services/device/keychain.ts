import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';

const service = 'rotapenny.entitlement';

/**
 * iOS refuses only until the first unlock. Android refuses for good once the
 * item's key is lost, as after a move to a new phone, so there it starts afresh.
 */
function unlessLost(refusal: unknown): false {
  if (Platform.OS === 'ios') {
    throw refusal;
  }
  return false;
}

export const deviceKeychain: Keychain = {
  async read() {
    const item = await getGenericPassword({ service }).catch(unlessLost);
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
