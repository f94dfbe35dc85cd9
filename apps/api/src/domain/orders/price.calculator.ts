import type { Order } from '@drumbun/shared/contracts/order';
import type { Rate } from '@drumbun/shared/contracts/tariffs';
import { rateAfterEdit } from '@drumbun/shared/rules/order-rate';
import { weightOf } from '@drumbun/shared/rules/parcels';
import { priceFor } from '@drumbun/shared/rules/tariff';

type Priced = Pick<Order, 'price' | 'tariff'>;
type Shipment = Pick<Order, 'sender' | 'recipient' | 'currency' | 'parcels'>;
type TypedPrice = number | null | undefined;

export function priceOf(typed: TypedPrice, rate: Rate | null, parcels: Order['parcels']): Priced {
  if (typed != null || !rate) return { price: typed ?? 0, tariff: null };
  return { price: priceFor(rate, weightOf(parcels)), tariff: rate };
}

/** A typed price stays until another is typed, or null asks for the tariff again. */
export function priceAfterEdit(
  stored: Shipment & Priced,
  edited: Shipment,
  typed: TypedPrice,
  todaysRate: Rate | null,
): Priced {
  const { sender, recipient, currency } = edited;
  const lane = { fromCountry: sender.country, toCountry: recipient.country, currency };
  const rate = rateAfterEdit(stored, lane, todaysRate);
  const kept = typed === undefined && !(stored.tariff && rate) ? stored.price : typed;
  return priceOf(kept, rate, edited.parcels);
}
