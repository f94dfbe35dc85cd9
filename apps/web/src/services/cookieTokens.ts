import type { TokenStore } from '@drumbun/mobile/src/services/api/TokenStore';
import type { User } from '@drumbun/shared/contracts/users';

const KEY = 'drumbun.user';

/** Stores only who is signed in. After a reload, the HttpOnly cookie buys a new access token. */
export const cookieTokens: TokenStore = {
  useCookie: true,

  async load() {
    const user = JSON.parse(localStorage.getItem(KEY) ?? 'null') as User | null;
    return user && { user, accessToken: '', refreshToken: null };
  },

  async save(session) {
    if (session) localStorage.setItem(KEY, JSON.stringify(session.user));
    else localStorage.removeItem(KEY);
  },
};
