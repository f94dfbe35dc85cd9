import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { eventsThatCount } from '@drumbun/shared/rules/order-state';

export const deliveryOf = ({ events }: OrderDetail) =>
  eventsThatCount(events)
    .filter(({ type }) => type === 'delivered' || type === 'returned')
    .at(-1);

/** The driver, depot or partner that has the parcel. */
export function holderNameOf({ holder, routes, events }: OrderDetail) {
  if (!holder.id) return undefined;
  if (holder.kind === 'van') return routes.find(({ id }) => id === holder.id)?.driverName;
  return events.find(
    ({ data }) => data.holderName && [data.depotId, data.partnerId].includes(holder.id ?? ''),
  )?.data.holderName;
}
