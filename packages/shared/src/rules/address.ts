import type { Order, Party } from '../contracts/order.ts';

export const addressOf = ({ address, locality, county, postcode, country }: Party) =>
  [...new Set([address, locality, county, postcode, country])].filter(Boolean).join(', ');

/** As it was typed, or else as it was found. */
export const localityOf = ({ locality, town }: Party) => locality ?? town;

/** A return travels from the recipient back to the sender. */
export const endsOf = ({ sender, recipient, returning }: Order) =>
  returning ? { from: recipient, to: sender } : { from: sender, to: recipient };
