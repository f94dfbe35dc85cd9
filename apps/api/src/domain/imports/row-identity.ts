import type { OrderFields } from '@drumbun/shared/contracts/order';
import { fold } from '@drumbun/shared/rules/text';
import { attempt } from 'es-toolkit';
import { v5 } from 'uuid';
import { dateIn } from '../typed/dates.ts';
import { RowReader } from './row-reader.ts';

/**
 * Names rows by what they say, so that a file that is saved again, sorted or added to adds only
 * its new rows. Rows that are alike within one file are separate orders.
 */
export function rowNamer(batchId: string) {
  const seen = new Map<string, number>();
  return (order: OrderFields, row: RowReader): string => {
    const typedDate = row.text('date');
    const [, date] = attempt(() => typedDate && dateIn(typedDate).day);
    const key = fold(
      JSON.stringify([
        [order.sender, order.recipient].map(({ name, phone, address }) => [name, phone, address]),
        order.parcels.map(({ count, weightKg, description }) => [count, weightKg, description]),
        [order.codAmount, order.requestedPickup?.from, order.requestedDelivery?.from],
        [row.text('reference'), date ?? typedDate],
      ]),
    );
    const occurrence = (seen.get(key) ?? 0) + 1;
    seen.set(key, occurrence);
    return v5(Buffer.from(`${occurrence} ${key}`), batchId);
  };
}
