import { randomUUID } from 'node:crypto';
import { partnersApi } from '@drumbun/shared/contracts/partners';
import { signUpCompany } from '../../../../test/support/company.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();
const highland = { name: 'Highland Parcels', contactPhone: '07400 123456' };

test('a partner sent twice is stored once, with its number in E.164', async () => {
  const { admin, dispatcher } = await signUpCompany(server);
  const body = { ...highland, id: randomUUID() };

  const partner = await admin.call(partnersApi.create, { body });

  expect(partner.contactPhone).toBe('+447400123456');
  expect(await admin.call(partnersApi.create, { body })).toEqual(partner);
  expect(await dispatcher.call(partnersApi.list)).toEqual([partner]);
});

test('a refusal names each bad field', async () => {
  const { admin } = await signUpCompany(server);

  await expect(
    admin.call(partnersApi.create, { body: { name: ' ', contactPhone: '12' } }),
  ).rejects.toMatchObject({
    status: 400,
    details: {
      fields: [
        { path: 'name', code: 'REQUIRED' },
        { path: 'contactPhone', code: 'BAD_PHONE' },
      ],
    },
  });
});

test('an archived partner is no longer offered', async () => {
  const { admin } = await signUpCompany(server);
  const { id } = await admin.call(partnersApi.create, { body: highland });

  await admin.call(partnersApi.archive, { params: { id } });

  expect(await admin.call(partnersApi.list)).toEqual([]);
});

test('another company can neither see nor change a partner', async () => {
  const [ours, theirs] = await Promise.all([signUpCompany(server), signUpCompany(server)]);
  const { id } = await ours.admin.call(partnersApi.create, { body: highland });

  expect(await theirs.admin.call(partnersApi.list)).toEqual([]);
  await expect(
    theirs.admin.call(partnersApi.update, { params: { id }, body: highland }),
  ).rejects.toMatchObject({ status: 404 });
});
