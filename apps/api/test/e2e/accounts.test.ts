import { linksApi, supportApi } from '@drumbun/shared/contracts/account';
import { authApi } from '@drumbun/shared/contracts/auth';
import { companyApi } from '@drumbun/shared/contracts/company';
import { privacyApi } from '@drumbun/shared/contracts/privacy';
import { usersApi } from '@drumbun/shared/contracts/users';
import sharp from 'sharp';
import { Client } from '../../../../dev/client.ts';
import { Person } from '../../../../dev/person.ts';
import { hire, PASSWORD, signUpCompany, uniqueEmail } from '../../../../test/support/company.ts';
import { tokenMailedTo } from '../../../../test/support/mailed-links.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile({ env: { SUPPORT_EMAIL: 'help@drumbun.test' } });
const stranger = () => new Client(server.url);
const login = (email, password = PASSWORD) =>
  stranger().call(authApi.login, { body: { email, password } });

test('a new company is unconfirmed until its mailed link is used', async () => {
  const body = { company: 'Țara Dornelor', name: 'Ana', email: uniqueEmail(), password: PASSWORD };
  const admin = new Person(server.url, await stranger().call(authApi.signUp, { body }));
  expect(await admin.call(companyApi.get)).toMatchObject({
    confirmed: false,
    waybillPrefix: 'TAR',
  });

  await stranger().call(linksApi.confirmEmail, {
    body: { token: await tokenMailedTo(server, body.email) },
  });

  expect(await admin.call(companyApi.get)).toMatchObject({ confirmed: true });
});

test('an invitation lets its reader choose a password, once', async () => {
  const { admin } = await signUpCompany(server);
  const email = uniqueEmail();
  await admin.call(usersApi.create, {
    body: { role: 'driver', name: 'Ion', phone: '0740000002', email },
  });
  const body = { token: await tokenMailedTo(server, email), password: PASSWORD };

  await expect(login(email)).rejects.toMatchObject({ status: 401 });
  await stranger().call(linksApi.choosePassword, { body });

  expect((await login(email)).user).toMatchObject({ role: 'driver', invited: false });
  await expect(stranger().call(linksApi.choosePassword, { body })).rejects.toMatchObject({
    code: 'LINK_EXPIRED',
  });
});

test('a reset signs every device out, and an unknown email is answered alike', async () => {
  const { driver } = await signUpCompany(server);
  const { email } = driver.user;
  expect(await stranger().call(linksApi.requestReset, { body: { email: uniqueEmail() } })).toEqual(
    await stranger().call(linksApi.requestReset, { body: { email } }),
  );

  await stranger().call(linksApi.choosePassword, {
    body: { token: await tokenMailedTo(server, email), password: 'a new password' },
  });

  await expect(driver.call(authApi.me)).rejects.toMatchObject({ status: 401 });
  await expect(login(email, 'a new password')).resolves.toBeDefined();
});

test('changing a password needs the old one and keeps only this device signed in', async () => {
  const { driver } = await signUpCompany(server);
  const otherPhone = new Person(server.url, await login(driver.user.email));
  const change = (currentPassword) =>
    driver.call(usersApi.changePassword, { body: { currentPassword, password: 'a new password' } });

  await expect(change('a guess')).rejects.toMatchObject({ code: 'WRONG_PASSWORD' });
  await change(PASSWORD);

  await expect(driver.call(authApi.me)).resolves.toBeDefined();
  await expect(otherPhone.call(authApi.me)).rejects.toMatchObject({ status: 401 });
});

test('a new role, a sign-out and a deactivation apply at once; the last frees the email', async () => {
  const { admin, dispatcher, driver } = await signUpCompany(server);
  const change = ({ user }, body) => admin.call(usersApi.update, { params: user, body });

  await change(dispatcher, { role: 'driver' });
  await expect(dispatcher.call(usersApi.list)).rejects.toMatchObject({ status: 403 });
  await admin.call(usersApi.signOut, { params: dispatcher.user });
  await expect(dispatcher.call(authApi.me)).rejects.toMatchObject({ status: 401 });

  expect(await change(driver, { active: false })).toEqual({ ...driver.user, active: false });
  await expect(driver.call(authApi.me)).rejects.toMatchObject({ status: 401 });
  await stranger().call(authApi.signUp, {
    body: { company: 'Own Van', name: 'Vasile', email: driver.user.email, password: PASSWORD },
  });
  await expect(change(driver, { active: true })).rejects.toMatchObject({ code: 'EMAIL_TAKEN' });
});

test('two admins who step down at once leave one admin', async () => {
  const { admin } = await signUpCompany(server);
  const admins = [admin, await hire(admin, 'admin', 'Second')];

  const answers = await Promise.all(
    admins.map((one) => one.send(usersApi.update, { params: one.user, body: { role: 'driver' } })),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a change of settings touches only what was sent, and is logged', async () => {
  const { admin } = await signUpCompany(server);
  await admin.call(companyApi.update, { body: { phone: '0230 520 000', brandColor: '#1D4ED8' } });

  const company = await admin.call(companyApi.update, {
    body: { name: 'Rarău', brandColor: '#1D4ED8' },
  });

  expect(company).toMatchObject({ name: 'Rarău', phone: '+40230520000' });
  expect((await admin.call(privacyApi.log)).items[0]).toMatchObject({
    userName: admin.user.name,
    action: 'settings_changed',
    details: { fields: ['name'] },
  });
});

test('a logo is public, and replacing it removes the old one', async () => {
  const { admin } = await signUpCompany(server);
  const file = new Blob([
    await sharp({ create: { width: 900, height: 300, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer(),
  ]);
  const statusOf = async ({ logoUrl }) =>
    (await fetch(server.url + new URL(logoUrl).pathname)).status;

  const first = await admin.call(companyApi.setLogo, { file });
  const second = await admin.call(companyApi.setLogo, { file });
  await expect(
    admin.call(companyApi.setLogo, { file: new Blob(['<svg/>']) }),
  ).rejects.toMatchObject({ code: 'NOT_AN_IMAGE' });

  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
});

test('a request for onboarding reaches the operator', async () => {
  const { dispatcher } = await signUpCompany(server);

  await dispatcher.call(supportApi.requestOnboarding, {
    body: { phone: '0740000003', note: 'After five' },
  });

  expect(server.outbox.messages.at(-1)).toMatchObject({
    to: 'help@drumbun.test',
    replyTo: dispatcher.user.email,
    text: expect.stringContaining('+40740000003'),
  });
});
