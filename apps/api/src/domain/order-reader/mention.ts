import type { Town } from '../places/town.ts';
import type { Span } from './message.ts';

/** One order has far fewer; the rest of a longer text is passed over. */
export const MENTIONS_READ = 60;

/** Something said about a party, before it is known which party. */
export interface Mention extends Span {
  kind:
    'name' | 'phone' | 'email' | 'address' | 'locality' | 'county' | 'postcode' | 'country' | 'pin';
  value: string;
  /** Where it puts its party, if it says. */
  countries?: string[];
  /** The known localities of this name. */
  namesakes?: Town[];
  unsure?: boolean;
}

/** The known localities of exactly this name, in any country. */
export type LocalitiesNamed = (name: string) => Town[];
