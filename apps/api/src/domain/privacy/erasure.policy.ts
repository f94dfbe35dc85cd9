import { side } from '@drumbun/shared/contracts/common';
import type { Order, Party } from '@drumbun/shared/contracts/order';

export const ERASED = '—';

const erasedParty = ({ country }: Party): Party => ({
  name: ERASED,
  phone: '',
  email: null,
  address: ERASED,
  locality: null,
  county: null,
  postcode: null,
  country,
  lat: null,
  lon: null,
  precision: null,
  town: null,
  timeZone: null,
});

export const partiesWith = (phone: string, order: Order) =>
  side.options.map((each) => order[each]).filter((party) => party.phone === phone);

function keepingParties(order: Order, keep: (party: Party) => boolean): Order {
  const kept = (party: Party) => (keep(party) ? party : erasedParty(party));
  return { ...order, sender: kept(order.sender), recipient: kept(order.recipient) };
}

/** The order without this customer or anything written about their parcel. Amounts stay. */
export const withoutCustomer = (phone: string, order: Order): Order => ({
  ...keepingParties(order, (party) => party.phone !== phone),
  notes: '',
  parcels: order.parcels.map((parcel) => ({ ...parcel, description: '' })),
});

/** The order as this customer may be given it: the other party's details are not theirs. */
export function forCustomer(phone: string, order: Order) {
  const { trackingToken, trackingUrl, ...shown } = keepingParties(
    order,
    (party) => party.phone === phone,
  );
  return shown;
}
