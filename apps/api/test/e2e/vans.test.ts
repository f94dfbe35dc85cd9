import { randomUUID } from 'node:crypto';
import { vansApi } from '@drumbun/shared/contracts/fleet';
import { signUpCompany } from '../../../../test/support/company.ts';
import { serverForFile } from '../../../../test/support/serve-file.ts';

const server = serverForFile();
const add = ({ admin }, plate, id = randomUUID()) =>
  admin.call(vansApi.create, { body: { id, plate, capacityKg: 1200 } });
const change = ({ admin }, params, plate) =>
  admin.call(vansApi.update, { params, body: { plate, capacityKg: 900 } });

test("a plate, however spelt, is one van's until that van is removed", async () => {
  const [ours, theirs] = await Promise.all([signUpCompany(server), signUpCompany(server)]);
  const [van, other] = [await add(ours, 'SV 10 BEX'), await add(ours, 'SV 11 BEX')];
  const taken = { status: 409, code: 'PLATE_TAKEN', details: { plate: 'SV 10 BEX' } };

  for (const plate of ['SV 10 BEX', 'sv10bex', 'SV-10-BEX', 'Sv.10\u00a0bex']) {
    await expect(add(ours, plate)).rejects.toMatchObject(taken);
    await expect(change(ours, other, plate)).rejects.toMatchObject(taken);
  }
  expect(await add(ours, van.plate, van.id)).toEqual(van);
  expect(await add(theirs, van.plate)).toMatchObject({ plate: van.plate });

  await ours.admin.call(vansApi.archive, { params: van });
  expect(await change(ours, other, van.plate)).toMatchObject({ plate: van.plate });
});

test('of several vans saved at once with one plate, one is kept', async () => {
  const company = await signUpCompany(server);

  await Promise.allSettled(Array.from({ length: 8 }, () => add(company, 'B 100 DRB')));

  expect(await company.admin.call(vansApi.list)).toHaveLength(1);
});

test('vans that were stored with one plate are still listed and edited', async () => {
  const company = await signUpCompany(server);
  const [van] = [await add(company, 'SV 10 BEX'), await add(company, 'SV 11 BEX')];
  await server.sql(`update vans set plate = 'SV 10 BEX' where company_id = $1`, [company.id]);

  expect(await change(company, van, 'SV-10-BEX')).toMatchObject({ capacityKg: 900 });
  expect(await company.admin.call(vansApi.list)).toHaveLength(2);
});
