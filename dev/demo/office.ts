import { randomUUID } from 'node:crypto';
import { cashApi } from '@drumbun/shared/contracts/cash';
import type { RequestOf } from '@drumbun/shared/contracts/endpoint';
import { expensesApi, type NewExpense } from '@drumbun/shared/contracts/expenses';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { paymentsApi } from '@drumbun/shared/contracts/payments';
import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { isByVan } from '@drumbun/shared/rules/stops';
import { Person } from '../person.ts';
import { MovableClock } from '../stand-ins/movable-clock.ts';
import { customers, type Lane } from './customers.ts';
import { workStop } from './driving.ts';
import type { DemoCompany } from './found-company.ts';

const SETTLED_AFTER_MS = 10 * 86_400_000;

type Crew = DemoCompany['vasile'];
type Plan = Omit<RequestOf<typeof routesApi.optimise>['body'], 'orderIds'>;

/** The demo company's daily work, done through the API while the clock is moved along. */
export class Office {
  private readonly nextOrder = customers(2027);
  private stopsWorked = 0;

  constructor(
    private readonly dispatcher: Person,
    private readonly clock: MovableClock,
  ) {}

  async takeOrders(lane: Lane, count: number): Promise<string[]> {
    const ids = [];
    while (ids.length < count) {
      this.clock.advance(2);
      ids.push((await this.dispatcher.call(ordersApi.create, { body: this.nextOrder(lane) })).id);
    }
    return ids;
  }

  async takeUnknownAddress() {
    const order = this.nextOrder('local');
    await this.dispatcher.call(ordersApi.create, {
      body: { ...order, sender: { ...order.sender, locality: 'Cătunul din Deal' } },
    });
  }

  async assign({ driver, van }: Crew, orderIds: string[], plan: Plan): Promise<Route> {
    const draft = await this.dispatcher.call(routesApi.optimise, {
      body: { ...plan, orderIds, vanId: van.id, startAt: this.clock.nowIso() },
    });
    return this.dispatcher.call(routesApi.assign, {
      params: draft,
      body: { driverId: driver.user.id },
    });
  }

  /** Works the stops planned before `until`, a little early or late. A few go unpaid. */
  async drive({ driver }: Crew, route: Route, { until = Infinity, failing = '' } = {}) {
    await driver.call(routesApi.start, { params: route });
    for (const stop of route.stops) {
      const turn = ++this.stopsWorked;
      const arrival =
        Date.parse(stop.eta ?? this.clock.nowIso()) + (((turn * 7) % 26) - 8) * 60_000;
      if (arrival > until) return;
      this.clock.set(Math.max(arrival, +this.clock.now()));

      const at = this.clock.nowIso();
      if (stop.orderId === failing && stop.kind === 'delivery') {
        await driver.call(stopsApi.act, {
          params: stop,
          body: { id: randomUUID(), action: 'failed', reason: 'nobody_home', at },
        });
      } else {
        await workStop(isByVan(stop) ? driver : this.dispatcher, stop, at, {
          paid: turn % 23 !== 0,
        });
      }
    }
    await driver.call(routesApi.finish, { params: route });
  }

  async spend(
    { driver }: Crew,
    route: Route,
    expense: Pick<NewExpense, 'kind' | 'amount' | 'currency'>,
  ) {
    await driver.call(expensesApi.record, {
      body: { ...expense, id: randomUUID(), routeId: route.id, at: this.clock.nowIso() },
    });
  }

  async close(route: Route) {
    this.clock.advance(40);
    const { held } = await this.dispatcher.call(cashApi.ofRoute, { params: route });
    await this.dispatcher.call(routesApi.close, {
      params: route,
      body: { counted: held.map(({ currency, expected }) => ({ currency, amount: expected })) },
    });
  }

  /** Ticks off the route's transfers, and pays its cash on delivery over to the senders. */
  async settle(route: Route) {
    const { orders } = await this.dispatcher.call(routesApi.get, { params: route });
    for (const payment of orders.flatMap(({ payments }) => payments)) {
      if (payment.method === 'transfer')
        await this.dispatcher.call(paymentsApi.clear, { params: payment, body: { cleared: true } });
      if (payment.cod > 0)
        await this.dispatcher.call(paymentsApi.payOver, {
          body: { paymentIds: [payment.id], paidOver: true },
        });
    }
  }

  async runRoute(
    crew: Crew,
    orderIds: string[],
    plan: Plan,
    expense?: Parameters<Office['spend']>[2],
  ) {
    const route = await this.assign(crew, orderIds, plan);
    await this.drive(crew, route);
    if (expense) await this.spend(crew, route, expense);
    await this.close(route);
    if (Date.now() - +this.clock.now() > SETTLED_AFTER_MS) await this.settle(route);
  }
}
