import { randomUUID } from 'node:crypto';
import { authApi } from '@drumbun/shared/contracts/auth';
import type { Language, Role } from '@drumbun/shared/contracts/common';
import { usersApi } from '@drumbun/shared/contracts/users';
import { Client } from '../../dev/client.ts';
import { Person } from '../../dev/person.ts';
import type { TestServer } from './server.ts';

export const PASSWORD = 'long enough to pass';
export const uniqueEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

export async function hire(admin: Person, role: Role, name: string) {
  const login = { email: uniqueEmail(), password: PASSWORD };
  await admin.call(usersApi.create, { body: { role, name, phone: '0740 000 001', ...login } });
  return Person.signIn(admin.url, login);
}

/** The admin of a new company, which is not confirmed yet. */
export async function signUp(url: string, language: Language = 'en') {
  const body = {
    company: 'Bucovina Express',
    name: 'Ana Munteanu',
    email: uniqueEmail(),
    password: PASSWORD,
    language,
  };
  return new Person(url, await new Client(url).call(authApi.signUp, { body }));
}

/** A new, confirmed company with one person in each role. */
export async function signUpCompany(
  { url, sql }: Pick<TestServer, 'url' | 'sql'>,
  language?: Language,
) {
  const admin = await signUp(url, language);
  await sql('update companies set confirmed_at = now() where id = $1', [admin.user.companyId]);
  const [dispatcher, driver] = await Promise.all([
    hire(admin, 'dispatcher', 'Dana Ilieș'),
    hire(admin, 'driver', 'Vasile Țurcanu'),
  ]);
  return { id: admin.user.companyId, admin, dispatcher, driver };
}

export type TestCompany = Awaited<ReturnType<typeof signUpCompany>>;
