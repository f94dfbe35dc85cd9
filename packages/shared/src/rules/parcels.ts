import type { Order, Parcel } from '../contracts/order.ts';
import type { Weighing } from '../contracts/orders.ts';
import { priceFor } from './tariff.ts';

export const piecesOf = (parcels: readonly Pick<Parcel, 'count'>[]) =>
  parcels.reduce((pieces, { count }) => pieces + count, 0);

/** Added up in whole grams, so that 0.1 and 0.2 kg make 0.3. */
export const weightOf = (parcels: readonly Pick<Parcel, 'weightKg'>[]) =>
  parcels.reduce((grams, { weightKg }) => grams + Math.round(weightKg * 1000), 0) / 1000;

/** What a weighing does to an order. The server and the offline phone both run it. */
export function reweighed(
  order: Pick<Order, 'parcels' | 'price' | 'tariff'>,
  weights: Weighing['parcels'],
): Pick<Order, 'parcels' | 'price'> {
  const parcels = order.parcels.map((parcel) => ({
    ...parcel,
    ...weights.find(({ id }) => id === parcel.id),
  }));
  return { parcels, price: order.tariff ? priceFor(order.tariff, weightOf(parcels)) : order.price };
}
