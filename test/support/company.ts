import { randomUUID } from 'node:crypto';
import { authApi, type Session } from '@drumbun/shared/contracts/auth';
import type { Language, Role } from '@drumbun/shared/contracts/common';
import { usersApi, type User } from '@drumbun/shared/contracts/users';
import { Client } from '../../dev/client.ts';
import type { TestServer } from './server.ts';

export const PASSWORD = 'long enough to pass';
export const uniqueEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** A signed-in user, who stays signed in when a test moves the clock. */
export class Person extends Client {
  readonly user: User;
  refreshToken: string | null;

  constructor(url: string, session: Session) {
    super(url, session.accessToken);
    this.user = session.user;
    this.refreshToken = session.refreshToken;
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

export async function hire(admin: Person, role: Role, name: string) {
  const login = { email: uniqueEmail(), password: PASSWORD };
  await admin.call(usersApi.create, { body: { role, name, phone: '0740 000 001', ...login } });
  return new Person(admin.url, await admin.call(authApi.login, { body: login }));
}

/** A new, confirmed company with one person in each role. */
export async function signUpCompany(
  { url, sql }: Pick<TestServer, 'url' | 'sql'>,
  language: Language = 'en',
) {
  const body = {
    company: 'Bucovina Express',
    name: 'Ana Munteanu',
    email: uniqueEmail(),
    password: PASSWORD,
    language,
  };
  const admin = new Person(url, await new Client(url).call(authApi.signUp, { body }));
  await sql('update companies set confirmed_at = now() where id = $1', [admin.user.companyId]);
  const [dispatcher, driver] = await Promise.all([
    hire(admin, 'dispatcher', 'Dana Ilieș'),
    hire(admin, 'driver', 'Vasile Țurcanu'),
  ]);
  return { id: admin.user.companyId, admin, dispatcher, driver };
}

export type TestCompany = Awaited<ReturnType<typeof signUpCompany>>;
