import { z } from 'zod';
import { countedCash } from './cash.ts';
import { byId, id, instant, nothing, point, text } from './common.ts';
import { EVERY_ROLE, OFFICE, type Contracts } from './endpoint.ts';
import { order } from './order.ts';
import { MAX_ROUTE_STOPS, route, routeStatus, routeSummary } from './route.ts';

/** How many waiting orders are listed unless more are asked for, and at most. */
export const USUAL_UNROUTED = 2000;
export const MAX_UNROUTED = 10_000;

const ids = z.array(id).min(1).max(MAX_ROUTE_STOPS);
const depotOrPoint = point.extend({ id: id.nullish() });

/** `toDepotId` takes the orders to that depot instead of to their recipients. */
const cargo = z.object({ orderIds: ids, toDepotId: id.nullish() });
export const routeRequest = cargo.extend({
  /** A draft to plan again, or the id to give a new one. */
  routeId: id.optional(),
  depot: depotOrPoint,
  end: depotOrPoint.nullish(),
  startAt: instant.optional(),
  vanId: id.nullish(),
  crew: route.shape.crew.default(1),
});
/** What is left out stays as it is. Once the route has started, its depot and start time are fixed. */
const routeChanges = z
  .object({
    depot: depotOrPoint,
    end: depotOrPoint.nullable(),
    startAt: instant,
    vanId: id.nullable(),
    crew: route.shape.crew,
  })
  .partial();
const assignment = z.object({
  /** Null only when partners have every stop. */
  driverId: id.nullable(),
  vanId: id.nullish(),
});
export type RouteChanges = z.infer<typeof routeChanges>;
export type Assignment = z.infer<typeof assignment>;
export type Cargo = z.infer<typeof cargo>;
export type RouteRequest = z.infer<typeof routeRequest>;

/** The time of the tap, which a phone may report days later. */
const tap = z.object({ at: instant.optional() });
const change = {
  method: 'POST',
  access: OFFICE,
  params: byId,
  response: route,
  changes: ['routes', 'orders'],
} as const;

export const routesApi = {
  list: {
    summary: 'List routes, newest first',
    method: 'GET',
    path: '/routes',
    access: OFFICE,
    query: z.object({
      status: routeStatus.optional(),
      cursor: z
        .string()
        .regex(/^\d{0,9}$/)
        .optional(),
    }),
    response: z.object({
      items: z.array(routeSummary),
      counts: z.record(routeStatus, z.int()),
      nextCursor: z.string().nullable(),
    }),
    reads: ['routes'],
  },
  mine: {
    summary: "The caller's routes that are not closed yet",
    method: 'GET',
    path: '/my/routes',
    access: EVERY_ROLE,
    response: z.array(route),
    reads: ['routes'],
  },
  unrouted: {
    summary: 'Orders that still have somewhere to go and that no route claims, newest first',
    method: 'GET',
    path: '/unrouted-orders',
    access: OFFICE,
    query: z.object({ limit: z.coerce.number<number>().int().min(1).max(MAX_UNROUTED).optional() }),
    response: z.array(order),
    reads: ['orders'],
  },
  get: {
    summary: 'One route with its stops',
    method: 'GET',
    path: '/routes/:id',
    access: EVERY_ROLE,
    params: byId,
    response: route,
    reads: ['routes'],
  },
  line: {
    summary: "The route's legs along the roads, each as [lat, lon] points",
    method: 'GET',
    path: '/routes/:id/line',
    access: EVERY_ROLE,
    params: byId,
    /** The answer is large, so screens ask again only when the route's `lineKey` changes. */
    query: z.object({ key: z.string().max(40).optional() }),
    response: z.array(
      z.object({
        stopId: id.nullable(),
        estimated: z.boolean(),
        points: z.array(z.tuple([z.number(), z.number()])),
      }),
    ),
  },
  optimise: {
    summary: 'Plan a draft route through these orders',
    method: 'POST',
    path: '/routes/optimise',
    access: OFFICE,
    body: routeRequest,
    response: route,
    changes: change.changes,
  },
  discard: {
    ...change,
    summary: 'Discard a route that has not started',
    method: 'DELETE',
    path: '/routes/:id',
    response: nothing,
  },
  reorder: {
    ...change,
    summary: 'Put the open stops in this order',
    path: '/routes/:id/reorder',
    body: z.object({ stopIds: ids }),
  },
  update: {
    ...change,
    summary: "Change the route's start, end, van or crew, and replan what is open",
    method: 'PATCH',
    path: '/routes/:id',
    body: routeChanges,
  },
  reshuffleSaving: {
    summary: 'What a full reshuffle of the open stops would save',
    method: 'GET',
    path: '/routes/:id/reshuffle',
    access: OFFICE,
    params: byId,
    /** Each call runs the optimiser, so screens ask again only when the route's version changes. */
    query: z.object({ version: text(10).optional() }),
    response: z.object({ savedKm: z.number(), savedMin: z.number(), fewerProblems: z.int() }),
  },
  reshuffle: {
    ...change,
    summary: 'Optimise all the open stops afresh, dropping the order they were dragged into',
    path: '/routes/:id/reshuffle',
  },
  assign: {
    ...change,
    summary: 'Give the route to a driver, or hand it to another',
    path: '/routes/:id/assign',
    body: assignment,
  },
  addOrders: {
    ...change,
    summary: 'Add orders and replan what is open',
    path: '/routes/:id/orders',
    body: cargo,
  },
  removeOrders: {
    ...change,
    summary: 'Take orders off the route and replan what is open',
    path: '/routes/:id/remove-orders',
    body: z.object({ orderIds: ids }),
  },
  moveOrders: {
    ...change,
    summary: 'Move orders to another route and replan both; answers the route they left',
    path: '/routes/:id/move-orders',
    body: z.object({ orderIds: ids, toRouteId: id }),
  },
  setPartner: {
    ...change,
    summary: 'Give open stops to a partner courier, or with null take them back',
    path: '/routes/:id/partner',
    body: z.object({ stopIds: ids, partnerId: id.nullable() }),
  },
  handToPartner: {
    ...change,
    summary: 'Record that the partner now holds the parcels on the van that it is to deliver',
    path: '/routes/:id/partner-handover',
    body: z.object({ partnerId: id }),
  },
  start: {
    ...change,
    summary: 'Start the route',
    path: '/routes/:id/start',
    access: EVERY_ROLE,
    body: tap,
  },
  finish: {
    ...change,
    summary: 'Finish the route, releasing what is still open',
    path: '/routes/:id/finish',
    access: EVERY_ROLE,
    body: tap,
  },
  close: {
    ...change,
    summary: 'Take in the counted cash and close the route, finishing it first if need be',
    path: '/routes/:id/close',
    body: z.object({ counted: countedCash.optional() }),
    changes: ['routes', 'orders', 'money'],
  },
} as const satisfies Contracts;
