import type { Session } from '@drumbun/shared/contracts/auth';

export interface TokenStore {
  /** Whether the server should keep the refresh token in a cookie instead of handing it over. */
  useCookie: boolean;
  load(): Promise<Session | null>;
  save(session: Session | null): Promise<void>;
}
