import type { Order } from '@drumbun/shared/contracts/order';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import { getTableColumns } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { orders } from '../../../schema/orders.ts';

export type StoredOrder = Omit<Order, 'trackingUrl'>;

const { number, credited, firstPaidAt, endedAt, codMinor, priceMinor, ...shown } =
  getTableColumns(orders);

/** Under an order's own names, though amounts are still in minor units. */
export const orderColumns = { ...shown, codAmount: codMinor, price: priceMinor };

export const fromRow = (
  row: SelectResultFields<typeof orderColumns>,
  publicUrl: string,
): Order => ({
  trackingUrl: `${publicUrl}/t/${row.trackingToken}`,
  ...row,
  codAmount: fromMinor(row.codAmount),
  price: fromMinor(row.price),
  tariff: row.tariff && {
    perKg: fromMinor(row.tariff.perKgMinor),
    minimum: fromMinor(row.tariff.minimumMinor),
  },
});

export const toRow = ({ codAmount, price, tariff, ...same }: StoredOrder) => ({
  codMinor: toMinor(codAmount),
  priceMinor: toMinor(price),
  tariff: tariff && { perKgMinor: toMinor(tariff.perKg), minimumMinor: toMinor(tariff.minimum) },
  ...same,
});
