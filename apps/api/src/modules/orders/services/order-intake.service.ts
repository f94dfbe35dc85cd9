import { randomBytes, randomUUID } from 'node:crypto';
import type { NewOrder, Order, PartyFields } from '@drumbun/shared/contracts/order';
import { pointOf } from '@drumbun/shared/rules/geo';
import { orderStateOf } from '@drumbun/shared/rules/order-state';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { CountersRepository } from '../../../common/database/counters.repository.ts';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { withIds } from '../../../domain/orders/parcel-ids.ts';
import { partyAt } from '../../../domain/orders/parties.ts';
import { priceOf } from '../../../domain/orders/price.calculator.ts';
import { waybillFor } from '../../../domain/orders/waybill.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { PlacesService } from '../../places/services/places.service.ts';
import { StandingService } from '../../subscriptions/services/standing.service.ts';
import { TariffsService } from '../../tariffs/services/tariffs.service.ts';
import { ContactsService } from './contacts.service.ts';
import { OrderEventsRepository } from './order-events.repository.ts';
import { OrderSearchRepository } from './order-search.repository.ts';
import { OrderTalliesRepository } from './order-tallies.repository.ts';
import { OrdersRepository } from './orders.repository.ts';
import { OrdersService } from './orders.service.ts';

type Entry = NewOrder & { id: string };

const partiesOf = (entries: Entry[]) =>
  entries.flatMap(({ sender, recipient }) => [sender, recipient]);

/** Turns what was typed into stored orders. An id that is sent again is stored once. */
@Injectable()
export class OrderIntakeService {
  constructor(
    private readonly orders: OrdersService,
    private readonly repository: OrdersRepository,
    private readonly events: OrderEventsRepository,
    private readonly search: OrderSearchRepository,
    private readonly tallies: OrderTalliesRepository,
    private readonly contacts: ContactsService,
    private readonly places: PlacesService,
    private readonly tariffs: TariffsService,
    private readonly company: CompanyService,
    private readonly standing: StandingService,
    private readonly counters: CountersRepository,
    private readonly directory: DirectoryRepository,
    private readonly clock: Clock,
  ) {}

  /** `createdAt` is for an order that a phone took while offline. */
  async create(caller: Caller, newOrder: NewOrder, createdAt?: string): Promise<Order> {
    const id = newOrder.id ?? randomUUID();
    const isRepeat = newOrder.id && (await this.storedAmong([id])).size > 0;
    if (!isRepeat) await this.store(caller, [{ ...newOrder, id }], createdAt);
    return this.orders.get(id);
  }

  async storedAmong(ids: string[]): Promise<Set<string>> {
    return new Set((await this.repository.findBy('id', ids)).map(({ id }) => id));
  }

  /** For ids that are known to be new. */
  async store({ userId, role }: Caller, entries: Entry[], at = this.clock.nowIso()) {
    if (entries.length === 0) return;
    // A parcel that a driver has already taken at the door is never turned away.
    if (role !== 'driver') await this.standing.assertMayAddOrders();
    const stored = await this.repository.insertNew(await this.complete(entries, at));
    await this.events.append(
      stored.map(({ id }) => ({ orderId: id, type: 'created', userId, at })),
      this.clock.nowIso(),
    );
    await this.search.add(stored);
    await this.tallies.move(stored.map(({ tab }) => ({ to: tab })));
    await this.directory.claim(
      'tracking',
      stored.map((order) => order.trackingToken),
    );
    await this.contacts.remember(partiesOf(entries));
  }

  private async complete(entries: Entry[], createdAt: string) {
    const company = await this.company.get();
    const rateFor = await this.tariffs.lookup();
    const locate = await this.locatorFor(partiesOf(entries));
    const { endedAt, ...state } = orderStateOf([]);
    // Last, since the company's other saves wait from here until this one commits.
    const firstNumber = await this.counters.take('orders', entries.length);

    return entries.map((entry, index) => {
      const { sender, recipient, currency } = entry;
      const parcels = withIds(entry.parcels);
      return {
        // Not a spread first: V8 would give each order a hidden class of its own, 8 kB apiece.
        companyId: company.id,
        ...entry,
        ...state,
        ...priceOf(entry.price, rateFor(sender.country, recipient.country, currency), parcels),
        number: firstNumber + index,
        awb: waybillFor(company, firstNumber + index),
        trackingToken: randomBytes(16).toString('hex'),
        sender: locate(sender),
        recipient: locate(recipient),
        parcels,
        requestedPickup: entry.requestedPickup ?? null,
        requestedDelivery: entry.requestedDelivery ?? null,
        eta: null,
        version: 1,
        createdAt,
        updatedAt: createdAt,
      };
    });
  }

  private async locatorFor(parties: PartyFields[]) {
    const unpinned = parties.filter((party) => !pointOf(party));
    const places = await this.places.locateMany(unpinned);
    const placeOf = new Map(unpinned.map((party, index) => [party, places[index]]));
    return (party: PartyFields) => {
      const pin = pointOf(party);
      return partyAt(
        party,
        pin ? this.places.pinAt(pin, party.country) : (placeOf.get(party) ?? null),
      );
    };
  }
}
