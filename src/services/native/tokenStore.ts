import * as Keychain from 'react-native-keychain';

import type {TokenStore} from '../types';

const service = 'ar.hornero.app.tokens';

export const tokenStore: TokenStore = {
  async loadTokens() {
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    await Keychain.setGenericPassword('session', JSON.stringify(tokens), {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearTokens() {
    await Keychain.resetGenericPassword({service});
  },
};
