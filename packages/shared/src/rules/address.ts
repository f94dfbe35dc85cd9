import type { Party } from '../contracts/order.ts';

export const addressOf = ({ address, locality, county, postcode, country }: Party) =>
  [...new Set([address, locality, county, postcode, country])].filter(Boolean).join(', ');
