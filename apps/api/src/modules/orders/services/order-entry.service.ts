import type { Order, Party } from '@drumbun/shared/contracts/order';
import type { Customer, ReadOrder } from '@drumbun/shared/contracts/order-entry';
import { Injectable } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';
import { Clock } from '../../../common/clock.ts';
import { readOrder } from '../../../domain/order-reader/read-order.ts';
import { matchesPerson, searchFor } from '../../../domain/orders/search-terms.ts';
import { nameKey } from '../../../domain/places/names.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { AtlasService } from '../../places/services/atlas.service.ts';
import { ContactsService } from './contacts.service.ts';
import { OrderListService } from './order-list.service.ts';

const ORDERS_LOOKED_AT = 50;
const CUSTOMERS_OFFERED = 5;

/** What saves a dispatcher from typing an order, or from typing it twice. */
@Injectable()
export class OrderEntryService {
  constructor(
    private readonly orderList: OrderListService,
    private readonly contacts: ContactsService,
    private readonly atlas: AtlasService,
    private readonly company: CompanyService,
    private readonly clock: Clock,
  ) {}

  async read(text: string): Promise<ReadOrder> {
    const { timeZone } = await this.company.get();
    const gazetteers = await this.atlas.gazetteers();
    return readOrder(text, { gazetteers, timeZone, now: this.clock.now() });
  }

  /** Taken from the orders themselves, so that erasing a customer leaves no copy behind. */
  async customersLike(typed: string): Promise<Customer[]> {
    const search = searchFor(typed);
    const matches = (await this.orderList.newestMatching(search, ORDERS_LOOKED_AT))
      .flatMap(({ sender, recipient, currency }) => [
        { party: sender, counterpart: recipient, currency },
        { party: recipient, counterpart: sender, currency },
      ])
      .filter(({ party }) => matchesPerson(search, party));
    const offered = uniqBy(matches, ({ party }) => party.phone + nameKey(party.address)).slice(
      0,
      CUSTOMERS_OFFERED,
    );

    const defaults = await this.contacts.defaults();
    const preferences = await this.contacts.preferencesOf(
      offered.flatMap(({ party, counterpart }) => [party.phone, counterpart.phone]),
    );
    const known = (party: Party) => ({ ...party, ...(preferences.get(party.phone) ?? defaults) });
    return offered.map((each) => ({
      ...each,
      party: known(each.party),
      counterpart: known(each.counterpart),
    }));
  }

  async uncollectedBetween(senderPhone: string, recipientPhone: string): Promise<Order[]> {
    const between = await this.orderList.newestMatching(
      [[senderPhone], [recipientPhone]],
      ORDERS_LOOKED_AT,
    );
    return between.filter(
      ({ tab, sender, recipient }) =>
        tab === 'pickup' && sender.phone === senderPhone && recipient.phone === recipientPhone,
    );
  }
}
