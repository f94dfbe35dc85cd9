import { z } from 'zod';
import { byId, id, name, nothing, phone } from './common.ts';
import { ADMIN, OFFICE, type Contracts } from './endpoint.ts';

const partnerFields = z.object({ name, contactPhone: phone });
const newPartner = partnerFields.extend({ id: id.optional() });
const partner = partnerFields.extend({ id, companyId: id });

export type Partner = z.infer<typeof partner>;

export const partnersApi = {
  list: {
    summary: 'List partner couriers',
    method: 'GET',
    path: '/partners',
    access: OFFICE,
    response: z.array(partner),
    reads: ['partners'],
  },
  create: {
    summary: 'Add a partner courier',
    method: 'POST',
    path: '/partners',
    access: ADMIN,
    body: newPartner,
    response: partner,
    changes: ['partners'],
  },
  update: {
    summary: 'Change a partner courier',
    method: 'PUT',
    path: '/partners/:id',
    access: ADMIN,
    params: byId,
    body: partnerFields,
    response: partner,
    changes: ['partners'],
  },
  archive: {
    summary: 'Stop offering a partner courier; past routes keep its name',
    method: 'DELETE',
    path: '/partners/:id',
    access: ADMIN,
    params: byId,
    response: nothing,
    changes: ['partners'],
  },
} as const satisfies Contracts;
