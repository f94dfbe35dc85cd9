import type { Payout } from '@drumbun/shared/contracts/ledger';
import type { Payment } from '@drumbun/shared/contracts/payments';
import { addUp, awaitsBank } from '@drumbun/shared/rules/ledger';

/** What one order's sender is still due, per currency. `payments` come oldest first. */
export function payoutsOf(payments: Payment[]): Omit<Payout, 'orderId' | 'awb' | 'sender'>[] {
  const open = payments.filter(({ cod, paidOverAt }) => cod !== 0 && !paidOverAt);
  const sums = addUp(open.map(({ currency, cod }) => ({ currency, amount: cod })));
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
