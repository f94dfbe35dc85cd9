import { authApi } from '@drumbun/shared/contracts/auth';
import { companyApi } from '@drumbun/shared/contracts/company';
import { depotsApi, vansApi } from '@drumbun/shared/contracts/fleet';
import { partnersApi } from '@drumbun/shared/contracts/partners';
import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import { usersApi } from '@drumbun/shared/contracts/users';
import { Client } from '../client.ts';
import { Person } from '../person.ts';
import { LOGINS, UNFINISHED_EMAIL } from './logins.ts';
import { companyLogo } from './pictures.ts';

const TARIFFS = [
  { fromCountry: 'RO', toCountry: 'GB', currency: 'GBP', perKg: 1.5, minimum: 20 },
  { fromCountry: 'RO', toCountry: 'GB', currency: 'RON', perKg: 9, minimum: 120 },
  { fromCountry: 'GB', toCountry: 'RO', currency: 'GBP', perKg: 1.5, minimum: 20 },
  { fromCountry: 'GB', toCountry: 'RO', currency: 'EUR', perKg: 2, minimum: 25 },
  { fromCountry: 'RO', toCountry: 'RO', currency: 'RON', perKg: 2, minimum: 30 },
] as const;

/** Signs the demo company up and fills in its settings. */
export async function foundCompany(url: string, confirm: (companyId: string) => Promise<void>) {
  const admin = new Person(
    url,
    await new Client(url).call(authApi.signUp, {
      body: {
        ...LOGINS.admin,
        email: UNFINISHED_EMAIL,
        company: 'Bucovina Express',
        language: 'en',
      },
    }),
  );
  await confirm(admin.user.companyId);
  await admin.call(companyApi.update, {
    body: {
      brandColor: '#1D4ED8',
      commissionPct: 12,
      phone: '0230 000 100',
      replyEmail: 'birou@example.com',
    },
  });
  await admin.call(companyApi.setLogo, { file: await companyLogo() });
  for (const body of TARIFFS) await admin.call(tariffsApi.create, { body });

  let hired = 0;
  async function hire(login: typeof LOGINS.driver) {
    await admin.call(usersApi.create, { body: { ...login, phone: `0740 000 01${++hired}` } });
    return Person.signIn(url, login);
  }
  const crew = async (login: typeof LOGINS.driver, plate: string) => ({
    driver: await hire(login),
    van: await admin.call(vansApi.create, { body: { plate, capacityKg: 1400 } }),
  });

  return {
    admin,
    dispatcher: await hire(LOGINS.dispatcher),
    vasile: await crew(LOGINS.driver, 'SV 10 BEX'),
    mihai: await crew(LOGINS.mihai, 'SV 22 BEX'),
    costel: await crew(LOGINS.costel, 'SV 31 BEX'),
    ionut: await crew(LOGINS.ionut, 'SV 47 BEX'),
    suceava: await admin.call(depotsApi.create, {
      body: { name: 'Suceava', address: 'Calea Unirii 30, Suceava', lat: 47.6635, lon: 26.2732 },
    }),
    luton: await admin.call(depotsApi.create, {
      body: { name: 'Luton', address: 'Dallow Road, Luton', lat: 51.8826, lon: -0.4406 },
    }),
    partner: await admin.call(partnersApi.create, {
      body: { name: 'Midland Parcels', contactPhone: '07400 123400' },
    }),
  };
}

export type DemoCompany = Awaited<ReturnType<typeof foundCompany>>;
