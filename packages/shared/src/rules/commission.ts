import type { CommissionRate } from '../contracts/commission.ts';

/** The change in force on a day, for one driver or (null) the company. `rates` come newest first. */
export const changeInForce = (
  rates: readonly CommissionRate[],
  driverId: string | null,
  day: string,
) => rates.find((rate) => rate.driverId === driverId && rate.since <= day);

/** A driver's own rate if they have one, otherwise the company's. */
export const pctOn = (rates: readonly CommissionRate[], driverId: string | null, day: string) =>
  changeInForce(rates, driverId, day)?.pct ?? changeInForce(rates, null, day)?.pct ?? 0;
