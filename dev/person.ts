import { authApi, type Credentials, type Session } from '@drumbun/shared/contracts/auth';
import type { User } from '@drumbun/shared/contracts/users';
import { Client } from './client.ts';

/** A signed-in user, who stays signed in as time passes or the clock is moved. */
export class Person extends Client {
  readonly user: User;
  refreshToken: string | null;
  private refreshing?: Promise<void>;

  constructor(url: string, session: Session) {
    super(url, session.accessToken);
    this.user = session.user;
    this.refreshToken = session.refreshToken;
  }

  static async signIn(url: string, body: Credentials) {
    return new Person(url, await new Client(url).call(authApi.login, { body }));
  }

  override async send(...call: Parameters<Client['send']>) {
    const sentWith = this.accessToken;
    const response = await super.send(...call);
    if (response.status !== 401 || call[0].access === 'public') return response;
    // One at a time, as in the app: a refresh token that comes after its successor ends the session.
    if (this.accessToken === sentWith) await (this.refreshing ??= this.refresh());
    return this.accessToken === sentWith ? response : super.send(...call);
  }

  private async refresh() {
    const session = await this.call(authApi.refresh, {
      body: { refreshToken: this.refreshToken },
    }).catch(() => this);
    this.accessToken = session.accessToken;
    this.refreshToken = session.refreshToken;
    this.refreshing = undefined;
  }
}
