import { cashApi, type CashBag, type RouteCash } from '@drumbun/shared/contracts/cash';
import { companyApi, type Company } from '@drumbun/shared/contracts/company';
import { depotsApi, type Depot } from '@drumbun/shared/contracts/fleet';
import { messagesApi, type Message } from '@drumbun/shared/contracts/messages';
import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { tariffsApi, type Tariff } from '@drumbun/shared/contracts/tariffs';
import type { ApiClient } from '../api/ApiClient';

/** A stop as the driver last saw it, to tell what dispatch has changed since. */
export interface SeenStop {
  id: string;
  orderId: string;
  name: string;
  details: string;
}

/** All that a driver needs from the server to work with no signal. */
export interface Copy {
  company: Company;
  depots: Depot[];
  tariffs: Tariff[];
  routes: Route[];
  cash: Record<string, RouteCash>;
  /** All the cash held, from closed routes too. A copy saved by version 0.1.0 lacks it. */
  bags?: CashBag[];
  messages: Record<string, Message[]>;
  seen: Record<string, SeenStop[] | undefined>;
}

export async function fetchCopy(api: ApiClient): Promise<Omit<Copy, 'seen'>> {
  const [company, depots, tariffs, routes, bags] = await Promise.all([
    api.call(companyApi.get, {}),
    api.call(depotsApi.list, {}),
    api.call(tariffsApi.list, {}),
    api.call(routesApi.mine, {}),
    api.call(cashApi.bags, {}),
  ]);
  const perRoute = async <Data>(read: (params: { id: string }) => Promise<Data>) =>
    Object.fromEntries(
      await Promise.all(routes.map(async ({ id }) => [id, await read({ id })] as const)),
    );
  const [cash, messages] = await Promise.all([
    perRoute((params) => api.call(cashApi.ofRoute, { params })),
    perRoute((params) => api.call(messagesApi.list, { params })),
  ]);
  return { company, depots, tariffs, routes, cash, bags, messages };
}

export const photoIdsIn = (copy: Pick<Copy, 'routes'> | null) =>
  (copy?.routes ?? [])
    .flatMap(({ orders }) => orders)
    .flatMap(({ photos }) => photos.map(({ id }) => id));
