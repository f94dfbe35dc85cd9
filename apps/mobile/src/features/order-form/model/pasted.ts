import type { ReadOrder, ReadParty } from '@drumbun/shared/contracts/order-entry';
import { BLANK_PARCEL, blankParty, type OrderValues, type PartyValues } from './values';

export function withMessage(
  values: OrderValues,
  { sender, recipient, parcels, unsure, ...charges }: ReadOrder,
): OrderValues {
  return {
    ...values,
    ...charges,
    sender: withParty(values.sender, sender),
    recipient: withParty(values.recipient, recipient),
    parcels:
      parcels.length > 0
        ? parcels.map((parcel) => ({ ...BLANK_PARCEL, ...parcel }))
        : values.parcels,
  };
}

function withParty(typed: PartyValues, read: ReadParty): PartyValues {
  if (!read.address && !read.locality && !read.postcode) return { ...typed, ...read };
  // Nothing of an earlier address may mix into the new one.
  const { name, phone, email, country } = typed;
  // In a village the name is often all the address there is.
  const address = read.country === 'RO' ? (read.locality ?? '') : '';
  return { ...blankParty(country), name, phone, email, address, ...read };
}
