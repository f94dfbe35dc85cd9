import { z } from 'zod';
import { byId, id, name, nothing, point, text } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';

const depotFields = point.extend({ name, address: text(300).default('') });
const newDepot = depotFields.extend({ id: id.optional() });
const depot = depotFields.extend({ id, companyId: id });

const vanFields = z.object({
  plate: text(20).min(1).toUpperCase(),
  capacityKg: z.int().min(1).max(40_000),
});
const newVan = vanFields.extend({ id: id.optional() });
const van = vanFields.extend({ id, companyId: id });

export type Depot = z.infer<typeof depot>;
export type NewVan = z.infer<typeof newVan>;
export type Van = z.infer<typeof van>;

const change = { access: OFFICE, changes: ['fleet'] } as const;

export const depotsApi = {
  list: {
    summary: 'List depots',
    method: 'GET',
    path: '/depots',
    access: EVERY_ROLE,
    response: z.array(depot),
    reads: ['fleet'],
  },
  create: {
    ...change,
    summary: 'Add a depot',
    method: 'POST',
    path: '/depots',
    body: newDepot,
    response: depot,
  },
  update: {
    ...change,
    summary: 'Change a depot',
    method: 'PUT',
    path: '/depots/:id',
    params: byId,
    body: depotFields,
    response: depot,
  },
  archive: {
    ...change,
    summary: 'Stop offering a depot',
    method: 'DELETE',
    path: '/depots/:id',
    params: byId,
    response: nothing,
  },
} as const satisfies Contracts;

export const vansApi = {
  list: {
    summary: 'List vans',
    method: 'GET',
    path: '/vans',
    access: OFFICE,
    response: z.array(van),
    reads: ['fleet'],
  },
  create: {
    ...change,
    summary: 'Add a van',
    method: 'POST',
    path: '/vans',
    body: newVan,
    response: van,
  },
  update: {
    ...change,
    summary: 'Change a van',
    method: 'PUT',
    path: '/vans/:id',
    params: byId,
    body: vanFields,
    response: van,
  },
  archive: {
    ...change,
    summary: 'Stop offering a van',
    method: 'DELETE',
    path: '/vans/:id',
    params: byId,
    response: nothing,
  },
} as const satisfies Contracts;
