import { hash } from 'node:crypto';
import type { Point } from '@drumbun/shared/contracts/common';
import type { Address } from '@drumbun/shared/contracts/places';
import { distanceKm } from '@drumbun/shared/rules/geo';
import { isFullUkPostcode, postcodeKey } from './address-reader.ts';
import { romanianCounty } from './counties.ts';
import { nameKey, nameWordsIn } from './names.ts';
import { COMMUNE_KM } from './town.ts';

/** Names a door without holding its address. */
export interface PinKey {
  /** Street, number and locality. Same-named villages can share it. */
  door: string;
  /** County and postcode, which are typed one time and left out the next. */
  area: string;
}
export type Pin = PinKey & Point;

const HOUSE_NUMBER = /(\b|nr)\d{1,4}[a-z]?\b/i;
const FILLERS = new Set(['str', 'strada', 'nr', 'no', 'numarul', 'sat', 'satul', 'jud', 'judetul']);
const SHORT_FORMS = new Map([
  ['road', 'rd'],
  ['street', 'st'],
  ['avenue', 'ave'],
  ['lane', 'ln'],
  ['bulevardul', 'bd'],
  ['soseaua', 'sos'],
  ['comuna', 'com'],
  ['bloc', 'bl'],
  ['scara', 'sc'],
]);

const essence = (text?: string | null) =>
  nameWordsIn(text ?? '')
    .filter((word) => !FILLERS.has(word))
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .join(' ');

export function pinKeyOf(address: Address & { phone?: string }): PinKey {
  const postcode = postcodeKey(address.postcode ?? '');
  const locality = isFullUkPostcode(postcode) ? postcode : essence(address.locality);
  const county = essence(address.county);
  const area = isFullUkPostcode(postcode)
    ? ''
    : nameKey(`${romanianCounty(county) ?? county} ${postcode}`);
  // Half a village may live on "Str. Principală", so without a number the pin is one customer's.
  const resident = HOUSE_NUMBER.test(address.address ?? '') ? '' : address.phone;
  const door = [address.country, locality || area, essence(address.address), resident].join('|');
  return { door: hash('sha256', door, 'base64url'), area };
}

/** Of one door's pins, that of the same area, or else one near where the address was found. */
export const choosePin = (pins: Pin[], { area }: PinKey, found: Point | null) =>
  pins.find((pin) => pin.area === area) ??
  pins.find((pin) => found && distanceKm(pin, found) < COMMUNE_KM);
