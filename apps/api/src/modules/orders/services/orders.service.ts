import { id as uuid } from '@drumbun/shared/contracts/common';
import type { Order } from '@drumbun/shared/contracts/order';
import type { OrderEvent } from '@drumbun/shared/contracts/order-events';
import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { AppError } from '@drumbun/shared/errors/app-error';
import { canCancel, canReturn, orderStateOf } from '@drumbun/shared/rules/order-state';
import { Injectable } from '@nestjs/common';
import { groupBy, uniq } from 'es-toolkit';
import { Clock } from '../../../common/clock.ts';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { mayReportOn, maySee } from '../../../domain/routes/access.policy.ts';
import type { Credited } from '../../../schema/order-debt.ts';
import { OrderEventsRepository, type NewOrderEvent } from './order-events.repository.ts';
import { OrderLinksRepository } from './order-links.repository.ts';
import { OrderTalliesRepository } from './order-tallies.repository.ts';
import { OrdersRepository } from './orders.repository.ts';

/** Stored orders and their journeys. */
@Injectable()
export class OrdersService {
  constructor(
    private readonly repository: OrdersRepository,
    private readonly events: OrderEventsRepository,
    private readonly tallies: OrderTalliesRepository,
    private readonly links: OrderLinksRepository,
    private readonly clock: Clock,
  ) {}

  async get(id: string): Promise<Order> {
    return found(await this.repository.findBy('id', [id]));
  }

  /** A driver finds only the orders on their own routes. */
  async getFor(caller: Caller, idOrAwb: string): Promise<Order> {
    const order = uuid.safeParse(idOrAwb).success
      ? await this.get(idOrAwb)
      : found(await this.repository.findBy('awb', [idOrAwb.toUpperCase()]));
    if (caller.role === 'driver') found(await this.routesOf(caller, order.id));
    return order;
  }

  /** In the order asked for; not found if any is missing. */
  async getMany(ids: readonly string[]): Promise<Order[]> {
    return inOrderOf(ids, await this.repository.findBy('id', ids));
  }

  /** As `getMany`, and nobody else changes them until the transaction ends. */
  async lockMany(ids: readonly string[]): Promise<Order[]> {
    return inOrderOf(ids, await this.repository.lock(ids));
  }

  /** A driver who lost the order while offline may still send what they did with it. */
  async lockToReportOn(caller: Caller, id: string): Promise<Order> {
    if (caller.role === 'driver')
      found((await this.links.routesOf(id)).filter((route) => mayReportOn(caller, route)));
    return found(await this.repository.lock([id]));
  }

  async routesOf(caller: Caller, orderId: string): Promise<OrderDetail['routes']> {
    return (await this.links.routesOf(orderId))
      .filter((route) => !route.dropped && maySee(caller, route))
      .map(({ driverId, formerDriverIds, dropped, ...route }) => route);
  }

  eventsOf(ids: readonly string[]): Promise<OrderEvent[]> {
    return this.events.ofOrders(ids);
  }

  /** Adds events, each id once, and gives their orders as they now stand. */
  async record(events: readonly NewOrderEvent[]): Promise<Order[]> {
    if (events.length === 0) return [];
    const ids = uniq(events.map((event) => event.orderId));
    const orders = await this.lockMany(ids);
    const updatedAt = this.clock.nowIso();
    await this.events.append(events, updatedAt);

    const histories = groupBy(await this.events.ofOrders(ids), (event) => event.orderId);
    const changes = orders.map((order) => ({
      order,
      state: orderStateOf(histories[order.id] ?? []),
    }));
    await this.repository.updateEach(
      changes.map(({ order, state }) => ({ id: order.id, ...state, updatedAt })),
    );
    await this.tallies.move(
      changes.map(({ order, state }) => ({ from: order.tab, to: state.tab })),
    );
    return changes.map(({ order, state: { endedAt, ...state } }) => ({
      ...order,
      ...state,
      updatedAt,
    }));
  }

  async cancel(caller: Caller, id: string, note?: string): Promise<Order> {
    const order = await this.lockToReportOn(caller, id);
    if (order.status === 'cancelled') return order;
    if (!canCancel(order)) throw new AppError('ORDER_COMPLETED');
    return this.recordDecision(caller, { orderId: id, type: 'cancelled', data: { note } });
  }

  async requestReturn(caller: Caller, id: string, note?: string): Promise<Order> {
    const order = await this.lockToReportOn(caller, id);
    if (order.tab === 'return') return order;
    if (!canReturn(order)) throw new AppError('NOTHING_TO_RETURN');
    return this.recordDecision(caller, { orderId: id, type: 'return_requested', data: { note } });
  }

  async setEtas(etas: readonly Pick<Order, 'id' | 'eta'>[]) {
    await this.repository.updateEach(etas.map(({ id, eta }) => ({ id, eta })));
  }

  async setCredited(id: string, credited: Credited, firstPaidAt?: string) {
    await this.repository.updateEach([{ id, credited, firstPaidAt }]);
  }

  /** A decision follows all that its maker could see, even if a phone's clock ran ahead. */
  private async recordDecision({ userId }: Caller, event: NewOrderEvent): Promise<Order> {
    const latest = (await this.events.ofOrders([event.orderId])).at(-1)?.at ?? '';
    const now = this.clock.nowIso();
    return found(await this.record([{ ...event, userId, at: latest > now ? latest : now }]));
  }
}

function inOrderOf(ids: readonly string[], orders: Order[]): Order[] {
  const byId = groupBy(orders, (order) => order.id);
  return ids.map((id) => found(byId[id] ?? []));
}
