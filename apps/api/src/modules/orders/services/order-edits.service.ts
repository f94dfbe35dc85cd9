import { side as sides, type Point, type Side } from '@drumbun/shared/contracts/common';
import {
  hasValidPostcode,
  orderFields,
  type Order,
  type OrderChanges,
  type Party,
} from '@drumbun/shared/contracts/order';
import type { StaleEdit, Weighing } from '@drumbun/shared/contracts/orders';
import { AppError } from '@drumbun/shared/errors/app-error';
import { reweighed, weightOf } from '@drumbun/shared/rules/parcels';
import { Injectable } from '@nestjs/common';
import { isEqual, uniq } from 'es-toolkit';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { withIds } from '../../../domain/orders/parcel-ids.ts';
import { editParty, partyAt } from '../../../domain/orders/parties.ts';
import { priceAfterEdit } from '../../../domain/orders/price.calculator.ts';
import { termsOf } from '../../../domain/orders/search-terms.ts';
import { PlacesService } from '../../places/services/places.service.ts';
import { TariffsService } from '../../tariffs/services/tariffs.service.ts';
import { ContactsService } from './contacts.service.ts';
import type { NewOrderEvent } from './order-events.repository.ts';
import { OrderSearchRepository } from './order-search.repository.ts';
import { OrdersRepository } from './orders.repository.ts';
import { OrdersService } from './orders.service.ts';

const FIELDS = orderFields.keyof().options;

/** Changes what an order says. Replanning its routes is up to the caller. */
@Injectable()
export class OrderEditsService {
  constructor(
    private readonly orders: OrdersService,
    private readonly repository: OrdersRepository,
    private readonly search: OrderSearchRepository,
    private readonly contacts: ContactsService,
    private readonly places: PlacesService,
    private readonly tariffs: TariffsService,
  ) {}

  async edit(
    caller: Caller,
    id: string,
    { version, price, ...changes }: OrderChanges,
  ): Promise<Order> {
    const stored = await this.orders.lockToReportOn(caller, id);
    if (version !== undefined && version !== stored.version)
      throw await this.staleEdit(stored, version);

    const edited = {
      ...stored,
      ...changes,
      sender: await this.editParty(stored.sender, changes.sender),
      recipient: await this.editParty(stored.recipient, changes.recipient),
      parcels: changes.parcels ? withIds(changes.parcels) : stored.parcels,
    };
    await this.contacts.remember(
      sides.options.flatMap((side) =>
        changes[side] ? { ...changes[side], phone: edited[side].phone } : [],
      ),
    );
    const rateFor = await this.tariffs.lookup();
    const rate = rateFor(edited.sender.country, edited.recipient.country, edited.currency);
    return this.save(caller, stored, { ...edited, ...priceAfterEdit(stored, edited, price, rate) });
  }

  async movePin(caller: Caller, id: string, side: Side, { lat, lon }: Point): Promise<Order> {
    const stored = await this.orders.lockToReportOn(caller, id);
    return this.save(caller, stored, {
      ...stored,
      [side]: await this.pin(stored[side], { lat, lon }),
    });
  }

  async reweigh(caller: Caller, id: string, weighing: Weighing): Promise<Order> {
    const stored = await this.orders.lockToReportOn(caller, id);
    const history = await this.orders.eventsOf([id]);
    if (history.some((event) => event.id === weighing.id)) return stored;
    for (const line of weighing.parcels)
      found(stored.parcels.filter((parcel) => parcel.id === line.id));

    const edited = { ...stored, ...reweighed(stored, weighing.parcels) };
    const data = { weightKg: weightOf(edited.parcels) };
    return this.save(caller, stored, edited, {
      id: weighing.id,
      at: weighing.at,
      type: 'weighed',
      data,
    });
  }

  /** Stores the order as given, with no event. */
  async overwrite(order: Order) {
    await this.repository.save(order);
    await this.search.replace(order);
  }

  private async save(caller: Caller, stored: Order, edited: Order, event?: Partial<NewOrderEvent>) {
    if (!event && isEqual(stored, edited)) return stored;
    const version = stored.version + 1;
    const fields = FIELDS.filter((field) => !isEqual(stored[field], edited[field]));

    await this.repository.save({ ...edited, version });
    if (!isEqual(termsOf(stored), termsOf(edited))) await this.search.replace(edited);
    const data = { ...event?.data, fields, version };
    return found(
      await this.orders.record([
        { type: 'edited', ...event, orderId: stored.id, userId: caller.userId, data },
      ]),
    );
  }

  private async editParty(stored: Party, changes: OrderChanges['sender']): Promise<Party> {
    if (!changes) return stored;
    const { party, place } = editParty(stored, changes);
    if (!hasValidPostcode(party)) throw new AppError('BAD_POSTCODE');
    if (place === 'keep') return party;
    if (typeof place === 'object') return this.pin(party, place);
    if (place === 'unpin') await this.places.forget([party]);
    return partyAt(party, await this.places.locate(party));
  }

  private async pin(party: Party, point: Point): Promise<Party> {
    await this.places.learn(party, point);
    return partyAt(party, this.places.pinAt(point, party.country));
  }

  private async staleEdit(current: Order, seenVersion: number) {
    const history = await this.orders.eventsOf([current.id]);
    const missed = history.filter(({ data }) => data.version && data.version > seenVersion);
    return new AppError('STALE_ORDER', {
      changed: uniq(missed.flatMap(({ data }) => data.fields ?? [])),
      changedBy: uniq(missed.flatMap(({ userName }) => userName ?? [])),
      current,
    } satisfies StaleEdit);
  }
}
