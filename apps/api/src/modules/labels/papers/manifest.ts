import { currency } from '@drumbun/shared/contracts/common';
import type { ListFormat } from '@drumbun/shared/contracts/labels';
import type { Parcel } from '@drumbun/shared/contracts/order';
import { addressOf } from '@drumbun/shared/rules/address';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import { compact, groupBy, partition, sumBy, uniq } from 'es-toolkit';
import { consignmentsOf, type Consignment } from '../../../domain/labels/consignments.policy.ts';
import type { Letterhead } from '../../documents/services/documents.service.ts';
import { column, table, type Column } from '../../documents/table.ts';
import { totalsOf, type LadenRoute, type RouteList } from './route-list.ts';
import { WORDS, type Words } from './words.ts';

type Line = Consignment & { parcel: Parcel };

/** One table for each direction, since a broker declares each crossing by itself. */
export function manifest(letterhead: Letterhead, route: LadenRoute, as: ListFormat): RouteList {
  const words = WORDS[letterhead.language];
  const [domestic, crossing] = partition(
    consignmentsOf(route).sort((a, b) => a.order.awb.localeCompare(b.order.awb)),
    ({ from, to }) => from.country === to.country,
  );
  const directions = groupBy(crossing, ({ from, to }) => `${from.country} → ${to.country}`);
  const incomplete = linesOf(crossing).filter(
    ({ parcel }) => !parcel.description || parcel.value == null,
  );
  const naming = (note: string, rows: Consignment[]) =>
    rows.length > 0 && `${note}: ${uniq(rows.map(({ order }) => order.awb)).join(', ')}.`;

  return {
    fileName: 'manifest',
    title: words.manifest,
    landscape: true,
    sections: Object.entries(directions).map(([direction, rows]) => ({
      table: table(direction, linesOf(rows), columnsFor(words, as)),
      totals: [...totalsOf(letterhead, rows), ...valuesOf(letterhead, linesOf(rows))],
    })),
    notes: compact([
      crossing.length === 0 && words.nothingCrosses,
      naming(words.incomplete, incomplete),
      naming(words.domestic, domestic),
    ]),
  };
}

const linesOf = (consignments: Consignment[]): Line[] =>
  consignments.flatMap((each) => each.order.parcels.map((parcel) => ({ ...each, parcel })));

function columnsFor(words: Words, as: ListFormat): Column<Line>[] {
  const party = (title: string, end: 'from' | 'to'): Column<Line>[] =>
    as === 'pdf'
      ? [column('text', title, ({ [end]: who }) => `${who.name}\n${addressOf(who)}\n${who.phone}`)]
      : [
          column('text', title, (line) => line[end].name),
          column('text', `${title}: ${words.address}`, (line) => addressOf(line[end]), 48),
          column('text', `${title}: ${words.country}`, (line) => line[end].country, 8),
          column('text', `${title}: ${words.phone}`, (line) => line[end].phone, 16),
        ];
  return [
    column('text', words.waybill, ({ order }) => order.awb, 14),
    ...party(words.sender, 'from'),
    ...party(words.recipient, 'to'),
    column('text', words.description, ({ parcel }) => parcel.description || null, 36),
    column('text', words.hsCode, ({ parcel }) => parcel.hsCode, 12),
    column('number', words.pieces, ({ parcel }) => parcel.count),
    column('number', words.kg, ({ parcel }) => parcel.weightKg),
    column('money', words.value, ({ parcel }) => parcel.value),
    column('text', words.currency, ({ order }) => order.currency, 8),
  ];
}

const valuesOf = ({ format, language }: Letterhead, lines: Line[]) =>
  currency.options.flatMap((code) => {
    const inCurrency = lines.filter(({ order }) => order.currency === code);
    const minor = sumBy(inCurrency, ({ parcel }) => toMinor(parcel.value ?? 0));
    return minor > 0 ? `${WORDS[language].value}: ${format.money(fromMinor(minor), code)}` : [];
  });
