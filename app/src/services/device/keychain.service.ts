import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from './keychain';

const service = 'jp.tsumoreshi.app.session';

export const keychain: Keychain = {
  async read() {
    const item = await getGenericPassword({service});
    return item ? item.password : null;
  },
  async write(secret) {
    const stored = await setGenericPassword('session', secret, {
      service,
      // Readable if the screen locks during a send, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The secure store refused the secret');
    }
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
