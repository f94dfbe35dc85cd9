import { authApi } from '@drumbun/shared/contracts/auth';
import request from 'supertest';
import { Client } from '../../../../dev/client.ts';
import { PASSWORD, signUpCompany, uniqueEmail } from '../../../../test/support/company.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();
const login = (body) => request(server.url).post('/auth/login').send(body);
const refresh = (refreshToken) =>
  new Client(server.url).call(authApi.refresh, { body: { refreshToken } });

test('an unknown account and a wrong password get the same answer', async () => {
  const { admin } = await signUpCompany(server);

  const wrong = await login({ email: admin.user.email, password: 'not the password' });
  const unknown = await login({ email: uniqueEmail(), password: PASSWORD });

  expect([wrong.status, unknown.status]).toEqual([401, 401]);
  expect(wrong.body).toEqual(unknown.body);
  expect(wrong.body.error.message).toContain('Create your company on the web');
});

test('an email belongs to one account across companies, in any case', async () => {
  const { driver } = await signUpCompany(server);
  const body = {
    company: 'Other',
    name: 'Someone',
    email: driver.user.email.toUpperCase(),
    password: PASSWORD,
  };

  await expect(new Client(server.url).call(authApi.signUp, { body })).rejects.toMatchObject({
    code: 'EMAIL_TAKEN',
  });
});

test('a refresh token works until its successor is used; older reuse ends the session', async () => {
  const { driver } = await signUpCompany(server);

  await refresh(driver.refreshToken);
  const afterLostReply = await refresh(driver.refreshToken);
  const latest = await refresh(afterLostReply.refreshToken);

  await expect(refresh(driver.refreshToken)).rejects.toMatchObject({ status: 401 });
  await expect(refresh(latest.refreshToken)).rejects.toMatchObject({ status: 401 });
});

test('an access token expires, and a refresh token is no access token', async () => {
  const { driver } = await signUpCompany(server);
  const statusWith = async (token) => (await new Client(server.url, token).send(authApi.me)).status;

  expect(await statusWith(driver.accessToken)).toBe(200);
  expect(await statusWith(driver.refreshToken)).toBe(401);
  server.clock.advance(16);
  expect(await statusWith(driver.accessToken)).toBe(401);
});

test('a browser holds its refresh token only as an HttpOnly cookie', async () => {
  const { admin } = await signUpCompany(server);
  const browser = request.agent(server.url);

  const answer = await browser
    .post('/auth/login')
    .send({ email: admin.user.email, password: PASSWORD, useCookie: true });

  expect(answer.body.data.refreshToken).toBeNull();
  expect(answer.headers['set-cookie'][0]).toContain('HttpOnly');
  await browser.post('/auth/refresh').send({ useCookie: true }).expect(200);
  await browser.post('/auth/logout').send({ useCookie: true }).expect(200);
  await browser.post('/auth/refresh').send({ useCookie: true }).expect(401);
});

test('guessing one password is throttled without locking out others at that address', async () => {
  const { admin, driver } = await signUpCompany(server);
  const guess = { email: admin.user.email, password: 'a guess' };

  for (let attempt = 0; attempt < 10; attempt++) await login(guess).expect(401);

  await login(guess).expect(429);
  await login({ email: driver.user.email, password: PASSWORD }).expect(200);
});
