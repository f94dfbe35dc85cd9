import { currency } from '@drumbun/shared/contracts/common';
import { stands } from '@drumbun/shared/rules/ledger';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import type { Visit } from '../../routes/model/visits';

/** Those that stand: a reversed payment and its reversal cancel out. */
export const paymentsAt = ({ stops, orders }: Visit) =>
  orders
    .flatMap((order) => order.payments)
    .filter(stands)
    .filter(({ stopId }) => stops.some(({ id }) => id === stopId));

/** The money taken at these visits, in each currency. */
export function takingsOf(visits: readonly Visit[]) {
  const payments = visits.flatMap(paymentsAt);
  return currency.options.flatMap((code) => {
    const minor = payments
      .filter((payment) => payment.currency === code)
      .reduce((sum, { amount }) => sum + toMinor(amount), 0);
    return minor > 0 ? { amount: fromMinor(minor), currency: code } : [];
  });
}
