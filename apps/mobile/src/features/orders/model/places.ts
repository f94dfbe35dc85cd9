import type { Order, Party } from '@drumbun/shared/contracts/order';
import { canCancel } from '@drumbun/shared/rules/order-state';

export const townOf = ({ locality, town, postcode, country }: Party) =>
  locality ?? town ?? postcode ?? country;

/** An order that is still to be driven, to a door that is not on the map. */
export const needsLocating = (order: Order) =>
  canCancel(order) && (order.sender.lat === null || order.recipient.lat === null);
