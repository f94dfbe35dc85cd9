import type { Party } from '@drumbun/shared/contracts/order';

export const addressOf = ({ address, locality, county, postcode, country }: Party) =>
  [...new Set([address, locality, county, postcode, country])].filter(Boolean).join(', ');
