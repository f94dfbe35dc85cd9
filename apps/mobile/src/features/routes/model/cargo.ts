import type { Order } from '@drumbun/shared/contracts/order';

export const kilogramsOf = (orders: readonly Order[]) =>
  orders.flatMap((order) => order.parcels).reduce((sum, parcel) => sum + parcel.weightKg, 0);
