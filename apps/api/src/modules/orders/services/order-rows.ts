import type { Order } from '@drumbun/shared/contracts/order';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import type { orders } from '../../../schema/orders.ts';

export type StoredOrder = Omit<Order, 'trackingUrl'>;

export function fromRow(row: typeof orders.$inferSelect): StoredOrder {
  const { number, credited, firstPaidAt, endedAt, codMinor, priceMinor, tariff, ...same } = row;
  return {
    ...same,
    codAmount: fromMinor(codMinor),
    price: fromMinor(priceMinor),
    tariff: tariff && {
      perKg: fromMinor(tariff.perKgMinor),
      minimum: fromMinor(tariff.minimumMinor),
    },
  };
}

export const toRow = ({ codAmount, price, tariff, ...same }: StoredOrder) => ({
  codMinor: toMinor(codAmount),
  priceMinor: toMinor(price),
  tariff: tariff && { perKgMinor: toMinor(tariff.perKg), minimumMinor: toMinor(tariff.minimum) },
  ...same,
});
