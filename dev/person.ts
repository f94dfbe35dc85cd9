import { authApi, type Credentials, type Session } from '@drumbun/shared/contracts/auth';
import type { User } from '@drumbun/shared/contracts/users';
import { Client } from './client.ts';

/** A signed-in user, who stays signed in as time passes or the clock is moved. */
export class Person extends Client {
  readonly user: User;
  refreshToken: string | null;

  constructor(url: string, session: Session) {
    super(url, session.accessToken);
    this.user = session.user;
    this.refreshToken = session.refreshToken;
  }

  static async signIn(url: string, body: Credentials) {
    return new Person(url, await new Client(url).call(authApi.login, { body }));
  }

  override async send(...call: Parameters<Client['send']>) {
    const response = await super.send(...call);
    if (response.status !== 401 || call[0].access === 'public') return response;
    const session = await this.call(authApi.refresh, {
      body: { refreshToken: this.refreshToken },
    }).catch(() => null);
    if (!session) return response;
    this.accessToken = session.accessToken;
    this.refreshToken = session.refreshToken;
    return super.send(...call);
  }
}
