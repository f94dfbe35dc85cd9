import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@drumbun/shared/contracts/endpoint';
import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi, type Stop, type StopAction } from '@drumbun/shared/contracts/stops';
import { isByVan, isOpen, SUCCESS_AT } from '@drumbun/shared/rules/stops';
import type { Client } from '../../dev/client.ts';
import type { Person } from '../../dev/person.ts';
import { uploadPhoto } from './photos.ts';

type Identified = { id: string };
type RouteOptions = Partial<RequestOf<typeof routesApi.optimise>['body']>;

export const SUCEAVA = { lat: 47.6514, lon: 26.2556 };

/** From Suceava, unless the options say otherwise. */
export const draftRoute = (office: Client, orders: Identified[], options?: RouteOptions) =>
  office.call(routesApi.optimise, {
    body: { orderIds: orders.map(({ id }) => id), depot: SUCEAVA, ...options },
  });

export async function assignedRoute(
  { dispatcher, driver }: { dispatcher: Client; driver: Person },
  orders: Identified[],
  options?: RouteOptions,
) {
  const { id } = await draftRoute(dispatcher, orders, options);
  return dispatcher.call(routesApi.assign, { params: { id }, body: { driverId: driver.user.id } });
}

export const getRoute = (reader: Client, { id }: Identified) =>
  reader.call(routesApi.get, { params: { id } });

/** The order's latest stop of this kind. */
export function stopOf(route: Route, order: Identified, kind: Stop['kind']) {
  const stop = route.stops.findLast((each) => each.orderId === order.id && each.kind === kind);
  if (!stop) throw new Error(`The route has no ${kind} for this order`);
  return stop;
}

export const act = (
  person: Client,
  { id }: Identified,
  action: StopAction['action'],
  fields?: Partial<StopAction>,
) =>
  person.call(stopsApi.act, {
    params: { id },
    body: {
      id: randomUUID(),
      at: new Date().toISOString(),
      action,
      reason: action === 'failed' ? 'nobody_home' : undefined,
      ...fields,
    },
  });

/** Does what the stop is for, with the photo that a pickup needs. */
export async function completeStop(person: Client, stop: Stop, fields?: Partial<StopAction>) {
  if (stop.kind === 'pickup' && isByVan(stop)) await uploadPhoto(person, stop.id);
  return act(person, stop, SUCCESS_AT[stop.kind], fields);
}

export async function completeStops(driver: Client, stops: Stop[], fields?: Partial<StopAction>) {
  for (const stop of stops.filter(isOpen)) await completeStop(driver, stop, fields);
}
