import { parsePhoneNumberFromString } from 'libphonenumber-js/core';
import metadata from 'libphonenumber-js/min/metadata';
import { HOME_COUNTRIES } from './countries.ts';

/** Romania also has six-digit service numbers, which would let a postcode pass for a phone. */
const MIN_DIGITS = 7;

// Romanians in England keep their numbers, so the address says nothing about the number's country.
// A national number has ten digits in Romania and eleven in Britain, which tells them apart.
export function toE164(typed: string): string | null {
  for (const defaultCountry of HOME_COUNTRIES) {
    const parsed = parsePhoneNumberFromString(typed, { defaultCountry }, metadata);
    if (parsed?.isValid() && parsed.nationalNumber.length >= MIN_DIGITS) return parsed.number;
  }
  return null;
}

export const formatPhone = (e164: string) =>
  parsePhoneNumberFromString(e164, metadata)?.formatInternational() ?? e164;
