import type { Order } from '../contracts/order.ts';
import type { Rate, Tariff } from '../contracts/tariffs.ts';

/** An order keeps the rate that it was entered at until its countries or currency change. */
export function rateAfterEdit(
  stored: Pick<Order, 'sender' | 'recipient' | 'currency' | 'tariff'>,
  lane: Pick<Tariff, 'fromCountry' | 'toCountry' | 'currency'>,
  todaysRate: Rate | null,
): Rate | null {
  const sameLane =
    stored.sender.country === lane.fromCountry &&
    stored.recipient.country === lane.toCountry &&
    stored.currency === lane.currency;
  return (sameLane && stored.tariff) || todaysRate;
}
