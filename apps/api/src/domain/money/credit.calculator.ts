import type { Payment } from '@drumbun/shared/contracts/payments';
import { toMinor } from '@drumbun/shared/rules/money';
import { groupBy, mapValues, sumBy } from 'es-toolkit';

/** What an order's payments take off its debt: per currency, since the order's may be edited. */
export function creditedBy(payments: Pick<Payment, 'credit'>[]) {
  const byCurrency = groupBy(payments, ({ credit }) => credit.currency);
  return mapValues(byCurrency, (own) => ({
    carriage: sumBy(own, ({ credit }) => toMinor(credit.carriage)),
    cod: sumBy(own, ({ credit }) => toMinor(credit.cod)),
  }));
}
