import type { Order } from '@drumbun/shared/contracts/order';
import type { OrderDetail, OrderWithHistory } from '@drumbun/shared/contracts/orders';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import { found } from '../../../common/database/rows.ts';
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

  async withHistory(ids: readonly string[]): Promise<OrderWithHistory[]> {
    return ids.length === 0 ? [] : this.addHistory(await this.orders.getMany(ids));
  }

  async detail(caller: Caller, idOrAwb: string): Promise<OrderDetail> {
    return this.detailOf(caller, await this.orders.getFor(caller, idOrAwb));
  }

  /** For an order that the caller has just been allowed to change. */
  async detailOf(caller: Caller, order: Order): Promise<OrderDetail> {
    return {
      ...found(await this.addHistory([order])),
      notifications: await this.notifications.ofOrder(order),
      contacts: await this.contacts.ofOrder(order),
      routes: await this.orders.routesOf(caller, order.id),
    };
  }

  private async addHistory(orders: Order[]): Promise<OrderWithHistory[]> {
    const ids = orders.map(({ id }) => id);
    const events = byOrder(await this.orders.eventsOf(ids));
    const photos = byOrder(await this.photos.ofOrders(ids));
    const payments = byOrder(await this.payments.ofOrders(ids));
    return orders.map((order) => ({
      ...order,
      events: events[order.id] ?? [],
      photos: photos[order.id] ?? [],
      payments: payments[order.id] ?? [],
    }));
  }
}
