import { basename } from 'node:path';
import { PlansRepository } from '@drumbun/api/modules/subscriptions/services/plans.repository';
import { linksApi } from '@drumbun/shared/contracts/account';
import { authApi } from '@drumbun/shared/contracts/auth';
import { companyApi } from '@drumbun/shared/contracts/company';
import { privacyApi } from '@drumbun/shared/contracts/privacy';
import { subscriptionApi } from '@drumbun/shared/contracts/subscription';
import { usersApi } from '@drumbun/shared/contracts/users';
import type { Person } from '../../../dev/person.ts';
import { hire, PASSWORD, signUp, type TestCompany } from '../company.ts';
import { tokenMailedTo } from '../mailed-links.ts';
import { parcelPicture } from '../photos.ts';
import type { TestServer } from '../server.ts';
import { setUp } from './set-up.ts';

/** Someone whose password and sessions nobody else needs. */
const spare = ({ admin }: TestCompany) => hire(admin, 'driver', 'A spare');

const newSession = async (company: TestCompany) => ({
  request: { body: { refreshToken: (await spare(company)).refreshToken } },
});

async function linkMailedTo(server: TestServer, { user }: Person) {
  const token = await tokenMailedTo(server, user.email);
  if (!token) throw new Error('No link was mailed');
  return { token };
}

async function planOnOffer({ app, clock }: TestServer) {
  const plans = app.get(PlansRepository);
  const plan = { name: 'Fleet', maxDrivers: 10_000, monthlyMinor: 9950, currency: 'RON' } as const;
  await plans.save({ ...plan, createdAt: clock.nowIso() });
  const billing = { legalName: 'Bucovina Express SRL', taxId: 'RO123', address: 'Suceava' };
  return {
    request: { body: { planName: plan.name, months: 3 as const, billing } },
    undo: () => plans.remove(plan.name),
  };
}

const withPassword = { body: { password: PASSWORD } };

export const ACCOUNT_SET_UPS = [
  setUp(authApi.login, async (company) => ({
    request: { body: { email: (await spare(company)).user.email, password: PASSWORD } },
  })),
  setUp(authApi.refresh, newSession),
  setUp(authApi.logout, newSession),
  setUp(usersApi.changePassword, async (company) => ({
    by: await spare(company),
    request: { body: { currentPassword: PASSWORD, password: 'another long password' } },
  })),
  setUp(linksApi.choosePassword, async (company, server) => {
    const person = await spare(company);
    await person.call(linksApi.requestReset, { body: person.user });
    return { request: { body: { ...(await linkMailedTo(server, person)), password: PASSWORD } } };
  }),
  setUp(companyApi.logo, async ({ id, admin }) => {
    const file = new Blob([new Uint8Array(await parcelPicture())]);
    const { logoUrl } = await admin.call(companyApi.setLogo, { file });
    return { request: { params: { companyId: id, id: basename(logoUrl ?? '') } } };
  }),
  setUp(subscriptionApi.request, (_, server) => planOnOffer(server)),
  setUp(subscriptionApi.print, async ({ admin }, server) => {
    const { request, undo } = await planOnOffer(server);
    const { id } = await admin.call(subscriptionApi.request, request);
    return { request: { params: { id } }, undo };
  }),

  // These happen once to a company, so each has a new one.
  setUp(linksApi.confirmEmail, async (_, server) => ({
    request: { body: await linkMailedTo(server, await signUp(server.url)) },
  })),
  setUp(privacyApi.deleteCompany, async (_, { url }) => ({
    by: await signUp(url),
    request: withPassword,
  })),
  setUp(linksApi.cancelDeletion, async (_, server) => {
    const admin = await signUp(server.url);
    await server.runJobs();
    await admin.call(privacyApi.deleteCompany, withPassword);
    return { request: { body: await linkMailedTo(server, admin) } };
  }),
];
