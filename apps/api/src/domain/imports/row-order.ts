import type { Currency, Side } from '@drumbun/shared/contracts/common';
import { importField, type ImportField } from '@drumbun/shared/contracts/imports';
import { orderFields, type OrderFields } from '@drumbun/shared/contracts/order';
import type { Address } from '@drumbun/shared/contracts/places';
import type { Located } from '@drumbun/shared/contracts/places';
import { explainIssue } from '@drumbun/shared/errors/issues';
import { momentAt } from '@drumbun/shared/rules/calendar';
import { compact, uniq } from 'es-toolkit';
import { currencyIn } from '../money/currency-words.ts';
import { dateIn } from '../typed/dates.ts';
import { countryIn, methodIn, phoneIn } from './cells.ts';
import { sideNamedIn } from './headers.ts';
import { RowReader } from './row-reader.ts';

const MAX_KG = 1000;

export interface RowContext {
  located: Record<Side, Located | undefined>;
  /** For a party that was not located. */
  timeZone: string;
  currency?: Currency;
  datesInDoubt: boolean;
}

export const addressIn = (row: RowReader, side: Side): Address => ({
  address: row.text(`${side}.address`) || row.text(`${side}.locality`),
  locality: row.text(`${side}.locality`) || null,
  county: row.text(`${side}.county`) || null,
  postcode: row.text(`${side}.postcode`) || null,
  country: row.read(`${side}.country`, countryIn) ?? null,
});

/** The row as an order; undefined if anything is wrong, which is then in `row.errors`. */
export function orderIn(row: RowReader, context: RowContext): OrderFields | undefined {
  const codAmount = row.number('codAmount');
  const price = row.number('price');
  const value = row.number('value');
  const result = orderFields.safeParse(
    {
      codAmount,
      price,
      sender: partyIn(row, 'sender', context),
      recipient: partyIn(row, 'recipient', context),
      parcels: [
        {
          count: row.number('count') ?? 1,
          weightKg: row.number('weightKg', MAX_KG),
          description: row.text('description'),
          value,
          hsCode: row.text('hsCode').replace(/[. ]/g, ''),
        },
      ],
      currency: currencyOf(row, context, Boolean(codAmount || price || value)),
      paymentMethod: row.read('paymentMethod', methodIn) ?? 'cash',
      payer: row.read('payer', sideNamedIn),
      requestedPickup: windowIn(row, 'pickupDate', 'sender', context),
      requestedDelivery: windowIn(row, 'deliveryDate', 'recipient', context),
      notes: compact([row.text('reference'), row.text('notes')]).join(' · '),
    },
    { reportInput: true },
  );
  for (const issue of result.error?.issues ?? []) {
    row.refuse(
      importField.safeParse(issue.path.join('.').replace('parcels.0.', '')).data ?? null,
      explainIssue(issue),
    );
  }
  return row.errors.length === 0 ? result.data : undefined;
}

function partyIn(row: RowReader, side: Side, { located }: RowContext) {
  const { country, ...address } = addressIn(row, side);
  const { place, candidates = [] } = located[side] ?? {};
  const [found, another] = uniq((place ? [place] : candidates).map(({ country }) => country));
  return {
    country:
      country ??
      (another ? undefined : found) ??
      row.refuse(`${side}.country`, { code: 'COUNTRY_UNKNOWN' }),
    ...address,
    name: row.text(`${side}.name`),
    phone: row.read(`${side}.phone`, phoneIn),
    email: row.text(`${side}.email`),
  };
}

/** From its own column, from "£60", or from a header such as "Ramburs (lei)". */
function currencyOf(row: RowReader, context: RowContext, hasAmounts: boolean) {
  const stated = row.read('currency', currencyIn);
  const besideAmounts = (['codAmount', 'price', 'value'] as const)
    .filter((field) => row.number(field))
    .map((field) => currencyIn(row.text(field)) ?? currencyIn(row.header(field) ?? ''));
  const [named, another] = uniq(compact([stated, ...besideAmounts]));

  if (another) row.refuse(row.number('price') ? 'price' : 'codAmount', { code: 'CURRENCY_MIXED' });
  return (
    named ??
    context.currency ??
    currencyIn(row.header('codAmount') ?? '') ??
    (hasAmounts ? row.refuse('currency', { code: 'CURRENCY_UNKNOWN' }) : 'RON')
  );
}

/** The whole day at the party's door, or up to the time that is given. */
function windowIn(
  row: RowReader,
  field: ImportField,
  side: Side,
  { located, timeZone, datesInDoubt }: RowContext,
) {
  const date = row.read(field, (text) => dateIn(text, datesInDoubt));
  const zone = located[side]?.place?.timeZone ?? timeZone;
  return (
    date && { from: momentAt(zone, date.day), to: momentAt(zone, date.day, date.time ?? '23:59') }
  );
}
