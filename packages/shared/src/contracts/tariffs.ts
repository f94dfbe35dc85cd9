import { z } from 'zod';
import { amount, byId, country, currency, id, nothing } from './common.ts';
import { ADMIN, EVERY_ROLE, type Contracts } from './endpoint.ts';

export const tariffFields = z.object({
  fromCountry: country,
  toCountry: country,
  currency,
  perKg: amount.max(200),
  minimum: amount,
});
const tariff = tariffFields.extend({ id });

export type TariffFields = z.infer<typeof tariffFields>;
export type Tariff = z.infer<typeof tariff>;
export type Rate = Pick<Tariff, 'perKg' | 'minimum'>;

export const tariffsApi = {
  list: {
    summary: 'List the prices per kilogram',
    method: 'GET',
    path: '/tariffs',
    access: EVERY_ROLE,
    response: z.array(tariff),
    reads: ['tariffs'],
  },
  create: {
    summary: 'Add a tariff for a pair of countries and a currency',
    method: 'POST',
    path: '/tariffs',
    access: ADMIN,
    body: tariffFields.extend({ id: id.optional() }),
    response: tariff,
    changes: ['tariffs'],
  },
  update: {
    summary: 'Change a tariff; orders already entered keep their price',
    method: 'PUT',
    path: '/tariffs/:id',
    access: ADMIN,
    params: byId,
    body: tariffFields,
    response: tariff,
    changes: ['tariffs'],
  },
  remove: {
    summary: 'Remove a tariff',
    method: 'DELETE',
    path: '/tariffs/:id',
    access: ADMIN,
    params: byId,
    response: nothing,
    changes: ['tariffs'],
  },
} as const satisfies Contracts;
