import { readFileSync } from 'node:fs';
import { readOrder } from '@drumbun/api/domain/order-reader/read-order';
import { nameKey } from '@drumbun/api/domain/places/names';
import {
  bundledCountries,
  bundledPlaces,
} from '@drumbun/api/modules/places/services/bundled-places';
import { zipObject } from 'es-toolkit';

const PARTY = ['name', 'phone', 'address', 'locality', 'postcode', 'country'] as const;
const FIELDS = [
  ...PARTY.map((field) => `sender.${field}`),
  ...PARTY.map((field) => `recipient.${field}`),
  ...['count', 'weightKg', 'codAmount', 'price', 'currency'],
];

const gazetteers = bundledCountries().map(({ country }) => bundledPlaces(country).gazetteer);
/** A Wednesday. */
const now = new Date('2027-01-13T10:00:00Z');
export const read = (text: string) =>
  readOrder(text, { gazetteers, timeZone: 'Europe/Bucharest', now });

/** Case, diacritics and punctuation do not count. */
const comparable = (values: unknown[]) =>
  zipObject(
    FIELDS,
    values.map((value) => nameKey(String(value ?? ''))),
  );

export function fieldsReadFrom(text: string) {
  const { sender, recipient, parcels, codAmount, price, currency } = read(text);
  const parties = [sender, recipient].flatMap((party) => PARTY.map((field) => party[field]));
  return comparable([
    ...parties,
    parcels[0]?.count,
    parcels[0]?.weightKg,
    codAmount,
    price,
    currency,
  ]);
}

/**
 * Made-up, model-labelled messages. Under each, three lines that start with "=" give the sender,
 * the recipient and the shipment, in the order of `FIELDS`; an empty cell must stay empty.
 */
export const labelledMessages = (file: string) =>
  readFileSync(new URL(file, import.meta.url), 'utf8')
    .split('\n---\n')
    .map((entry) => {
      const [text = '', ...labels] = entry.split('\n=');
      return { text, expected: comparable(labels.flatMap((line) => line.split('|'))) };
    });
