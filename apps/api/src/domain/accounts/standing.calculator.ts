import { tz } from '@date-fns/tz';
import type { Standing } from '@drumbun/shared/contracts/subscription';
import { add } from 'date-fns/add';
import { max } from 'date-fns/max';
import { maxBy, sortBy } from 'es-toolkit';

interface Purchase {
  planName: string;
  maxDrivers: number;
  months: number;
  paidAt: string;
}

interface Account {
  signedUpAt: string;
  /** When the operator set the first plan. */
  plansSince: string;
  trialDays: number;
  purchases: Purchase[];
}

const UTC = { in: tz('UTC') };

/** Paid months start where the trial or the months before them end, so paying early loses nothing. */
export function standingOf(
  { signedUpAt, plansSince, trialDays, purchases }: Account,
  now: Date,
): Standing {
  let end: Date = add(max([signedUpAt, plansSince]), { days: trialDays }, UTC);
  const running: Purchase[] = [];
  for (const purchase of sortBy(purchases, ['paidAt'])) {
    end = add(max([end, purchase.paidAt]), { months: purchase.months }, UTC);
    if (end > now) running.push(purchase);
  }

  const until = new Date(+end).toISOString();
  // A larger plan applies from the day it is paid.
  const plan = maxBy(running, ({ maxDrivers }) => maxDrivers);
  if (plan) return { state: 'paid', until, planName: plan.planName, maxDrivers: plan.maxDrivers };
  return { state: end > now ? 'trial' : 'lapsed', until, planName: null, maxDrivers: null };
}
