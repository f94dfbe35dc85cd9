import { z } from 'zod';
import { because } from '../errors/catalogue.ts';
import { byId, id, instant, nothing } from './common.ts';
import { OFFICE, type Contracts } from './endpoint.ts';
import { MAX_ROUTE_STOPS, route } from './route.ts';
import { routeRequest } from './routes.ts';

/** On a new route each order is taken on at one stop and left at another. */
export const STOPS_PER_ORDER = 2;
export const MAX_PLAN_ORDERS = 1000 / STOPS_PER_ORDER;
export const MAX_VAN_ORDERS = MAX_ROUTE_STOPS / STOPS_PER_ORDER;
const MAX_VANS = 50;

const areDistinct = (ids: string[]) => new Set(ids).size === ids.length;

const dayPlanRequest = routeRequest.omit({ routeId: true, vanId: true }).extend({
  orderIds: z.array(id).min(1).max(MAX_PLAN_ORDERS).refine(areDistinct, because('NAMED_TWICE')),
  vans: z
    .array(z.object({ vanId: id, driverId: id.nullish() }))
    .min(1)
    .max(MAX_VANS)
    .refine((vans) => areDistinct(vans.map(({ vanId }) => vanId)), because('NAMED_TWICE')),
  goal: z.enum(['share-work', 'fewest-vans']).default('share-work'),
  /** From setting off to the end of a route, rests and waiting included. */
  maxHours: z.int().min(1).max(240).nullish(),
});
const newDayPlan = dayPlanRequest.extend({ id: id.optional() });

/** The steps of planning, in order. */
export const PLANNING_STEPS = ['queued', 'measuring', 'solving', 'saving'] as const;

const dayPlan = z.object({
  id,
  status: z.enum([...PLANNING_STEPS, 'ready', 'failed', 'assigned', 'discarded']),
  /** The share of `solving` that is done, from 0 to 1. */
  progress: z.number(),
  request: dayPlanRequest.extend({ startAt: instant }),
  /** What as many vans would drive if they took the orders as they were entered. */
  entryOrder: z.object({ km: z.number(), minutes: z.number() }).nullable(),
  /** Grows whenever one of its routes changes. */
  revision: z.int(),
  createdAt: instant,
});

const plannedDay = z.object({
  /** `line` follows the roads, as [lat, lon] points. */
  routes: z.array(route.extend({ line: z.array(z.tuple([z.number(), z.number()])) })),
  /** Orders that were asked for, but have since been cancelled, removed or routed elsewhere. */
  leftOut: z.array(z.object({ id, awb: z.string() })),
});

const driverChoices = z.array(z.object({ routeId: id, driverId: id.nullable() })).max(MAX_VANS);

export type NewDayPlan = z.infer<typeof newDayPlan>;
export type DayPlan = z.infer<typeof dayPlan>;
export type PlannedDay = z.infer<typeof plannedDay>;
export type DriverChoices = z.infer<typeof driverChoices>;

const decision = {
  access: OFFICE,
  params: byId,
  response: nothing,
  changes: ['plans', 'routes', 'orders'],
} as const;

export const dayPlansApi = {
  start: {
    summary: 'Start sharing these orders among several vans, as draft routes',
    method: 'POST',
    path: '/day-plans',
    access: OFFICE,
    body: newDayPlan,
    response: dayPlan,
    changes: ['plans'],
  },
  listOpen: {
    summary: 'The plans that are being made or still have drafts, newest first',
    method: 'GET',
    path: '/day-plans',
    access: OFFICE,
    response: z.array(dayPlan),
    reads: ['plans'],
  },
  get: {
    summary: 'How far a plan has got',
    method: 'GET',
    path: '/day-plans/:id',
    access: OFFICE,
    params: byId,
    response: dayPlan,
    reads: ['plans', 'routes'],
  },
  routes: {
    summary: "A plan's routes as they now stand",
    method: 'GET',
    path: '/day-plans/:id/routes',
    access: OFFICE,
    params: byId,
    /** The answer is large, so screens ask again only when the plan's revision changes. */
    query: z.object({ revision: z.string().max(12).optional() }),
    response: plannedDay,
  },
  assign: {
    ...decision,
    summary: "Assign every draft to its van's driver, or to the one named here; all or none",
    method: 'POST',
    path: '/day-plans/:id/assign',
    body: z.object({ drivers: driverChoices.default([]) }),
  },
  discard: {
    ...decision,
    summary: 'Stop planning, and discard the routes that are still drafts',
    method: 'DELETE',
    path: '/day-plans/:id',
  },
} as const satisfies Contracts;
