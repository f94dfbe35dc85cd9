import type { Order } from '@drumbun/shared/contracts/order';
import { weightOf } from '@drumbun/shared/rules/parcels';

export const kilogramsOf = (orders: readonly Order[]) =>
  weightOf(orders.flatMap((order) => order.parcels));
