import type { Payout } from '@drumbun/shared/contracts/ledger';
import type { Payment } from '@drumbun/shared/contracts/payments';
import { awaitsBank, sumsOf } from '@drumbun/shared/rules/ledger';
import { toMinor } from '@drumbun/shared/rules/money';

/** What one order's sender is still due, per currency. `payments` come oldest first. */
export function payoutsOf(payments: Payment[]): Omit<Payout, 'orderId' | 'awb' | 'sender'>[] {
  const open = payments.filter(({ cod, paidOverAt }) => cod !== 0 && !paidOverAt);
  const sums = sumsOf(open.map(({ currency, cod }) => ({ currency, amountMinor: toMinor(cod) })));
  return sums.flatMap((sum) => {
    const own = open.filter(({ currency }) => currency === sum.currency);
    const latest = own.at(-1);
    if (!latest || sum.amount === 0) return [];
    return {
      ...sum,
      collectedAt: latest.recordedAt,
      paymentIds: own.map(({ id }) => id),
      awaitingBank: own.some(awaitsBank),
    };
  });
}
