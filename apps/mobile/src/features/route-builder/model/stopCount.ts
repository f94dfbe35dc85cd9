import { STOPS_PER_ORDER } from '@drumbun/shared/contracts/day-plans';
import type { Order } from '@drumbun/shared/contracts/order';

/** A parcel that is already on the route's van has only to be dropped. */
export const stopsNeededBy = (orders: readonly Order[], routeId?: string) =>
  orders.reduce((stops, { holder }) => stops + (holder.id === routeId ? 1 : STOPS_PER_ORDER), 0);
