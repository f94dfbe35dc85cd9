import type { Session } from '@drumbun/shared/contracts/auth';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../api/TokenStore';

const KEY = 'drumbun.session';
// Fixes are sent from a locked phone, which by default could not read its token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureTokens: TokenStore = {
  useCookie: false,
  load: async () =>
    JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null') as Session | null,
  save: (session) =>
    session
      ? SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
