import type { DebtAge } from '@drumbun/shared/contracts/ledger';
import { momentAt, plusDays } from '@drumbun/shared/rules/calendar';

export type AgeLimits = Record<Exclude<DebtAge, 'older'>, string>;

/** The earliest moment at which an order of each age can have been entered. */
export const ageLimitsOn = (today: string, timeZone: string): AgeLimits => ({
  week: momentAt(timeZone, plusDays(today, -7)),
  month: momentAt(timeZone, plusDays(today, -30)),
});
