import type { Order } from '@drumbun/shared/contracts/order';
import type { OrderDetail, OrderWithHistory } from '@drumbun/shared/contracts/orders';
import { Injectable } from '@nestjs/common';
import { allKeyed, groupBy } from 'es-toolkit';
import type { Caller } from '../../../common/http/caller.ts';
import { NotificationsService } from '../../notifications/services/notifications.service.ts';
import { ContactsService } from '../../orders/services/contacts.service.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { PaymentsService } from '../../payments/services/payments.service.ts';
import { PhotosService } from '../../photos/services/photos.service.ts';

const byOrder = <Item extends { orderId: string }>(items: Item[]) =>
  groupBy(items, (item) => item.orderId);

/** An order together with what other modules hold about it. */
@Injectable()
export class OrderDetailsService {
  constructor(
    private readonly orders: OrdersService,
    private readonly contacts: ContactsService,
    private readonly photos: PhotosService,
    private readonly payments: PaymentsService,
    private readonly notifications: NotificationsService,
  ) {}

  async withHistory(ids: string[]): Promise<OrderWithHistory[]> {
    if (ids.length === 0) return [];
    const [orders, addHistory] = await Promise.all([this.orders.getMany(ids), this.historyOf(ids)]);
    return orders.map(addHistory);
  }

  async detail(caller: Caller, idOrAwb: string): Promise<OrderDetail> {
    return this.detailOf(caller, await this.orders.getFor(caller, idOrAwb));
  }

  /** For an order that the caller has just been allowed to change. */
  async detailOf(caller: Caller, order: Order): Promise<OrderDetail> {
    const { addHistory, ...links } = await allKeyed({
      addHistory: this.historyOf([order.id]),
      notifications: this.notifications.ofOrder(order),
      contacts: this.contacts.ofOrder(order),
      routes: this.orders.routesOf(caller, order.id),
    });
    return { ...addHistory(order), ...links };
  }

  private async historyOf(ids: string[]) {
    const { events, photos, payments } = await allKeyed({
      events: this.orders.eventsOf(ids).then(byOrder),
      photos: this.photos.ofOrders(ids).then(byOrder),
      payments: this.payments.ofOrders(ids).then(byOrder),
    });
    return (order: Order): OrderWithHistory => ({
      events: events[order.id] ?? [],
      photos: photos[order.id] ?? [],
      payments: payments[order.id] ?? [],
      ...order,
    });
  }
}
