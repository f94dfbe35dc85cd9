const KEPT_MS = 24 * 3_600_000;

/** Photos outlive their order's delivery, return or cancellation by a day. */
export const deleteAfter = (orderEndedAt: string | null) =>
  orderEndedAt && new Date(Date.parse(orderEndedAt) + KEPT_MS).toISOString();

/** Orders that had ended by this time keep no photos. */
export const purgeLine = (now: Date) => new Date(+now - KEPT_MS).toISOString();
