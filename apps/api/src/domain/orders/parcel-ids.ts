import { randomUUID } from 'node:crypto';
import type { OrderFields, Parcel } from '@drumbun/shared/contracts/order';

/** Gives an id to each line that has none, or has that of an earlier line. */
export const withIds = (parcels: OrderFields['parcels']): Parcel[] =>
  parcels.map(({ id, ...parcel }, index) => ({
    ...parcel,
    id: id && parcels.findIndex((other) => other.id === id) === index ? id : randomUUID(),
    value: parcel.value ?? null,
  }));
