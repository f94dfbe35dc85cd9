import type { Span } from '@drumbun/shared/rules/calendar';
import { fromMinor } from '@drumbun/shared/rules/money';
import { column, type Column } from '../../documents/table.ts';
import type { Sheet } from '../../documents/workbook.ts';
import type { ExportRowsRepository } from '../services/export-rows.repository.ts';
import { currencyColumn, driverColumn } from './stats-tables.ts';
import type { Words } from './words.ts';

const sheet = <Row>(
  title: string,
  rows: AsyncIterable<Row>,
  columns: Column<NoInfer<Row>>[],
): Sheet => ({
  title,
  rows,
  columns,
});

/** One row for each payment, order, expense and handover of the span. */
export const ledgerSheets = (rows: ExportRowsRepository, span: Span, words: Words) => [
  sheet(words.payments, rows.payments(span), [
    column('moment', words.date, (row) => row.at),
    column('text', words.waybill, (row) => row.awb, 14),
    column('text', words.paidBy, (row) => row.payerName),
    driverColumn(words),
    column('number', words.route, (row) => row.routeNumber),
    column('text', words.kind, (row) => (row.reversesId ? words.reversal : words.payment), 10),
    column('text', words.method, (row) => words.methodNames[row.method], 10),
    currencyColumn(words),
    column('money', words.amount, (row) => fromMinor(row.carriageMinor + row.codMinor)),
    column('money', words.carriage, (row) => fromMinor(row.carriageMinor)),
    column('money', words.cod, (row) => fromMinor(row.codMinor)),
    column('moment', words.clearedAt, (row) => row.clearedAt),
    column('moment', words.paidOverAt, (row) => row.paidOverAt),
    column('text', words.note, (row) => row.note),
    column('text', words.reference, (row) => row.id, 38),
  ]),
  sheet(words.orders, rows.orders(span), [
    column('moment', words.date, (row) => row.at),
    column('text', words.waybill, (row) => row.awb, 14),
    column('text', words.status, (row) => words.statuses[row.status], 12),
    column('text', words.sides.sender, (row) => row.senderName),
    column('text', words.from, (row) => row.origin),
    column('text', words.sides.recipient, (row) => row.recipientName),
    column('text', words.to, (row) => row.destination),
    column('number', words.weight, (row) => row.weightKg),
    column('text', words.method, (row) => words.methodNames[row.method], 10),
    currencyColumn(words),
    column('money', words.carriage, (row) => fromMinor(row.priceMinor)),
    column('text', words.carriagePayer, (row) => words.sides[row.payer], 12),
    column('money', words.cod, (row) => fromMinor(row.codMinor)),
    column('money', words.overdue, (row) => fromMinor(row.debtMinor)),
    column('moment', words.endedAt, (row) => row.endedAt),
  ]),
  sheet(words.expenses, rows.expenses(span), [
    column('moment', words.date, (row) => row.at),
    driverColumn(words),
    column('number', words.route, (row) => row.routeNumber),
    column('text', words.kind, (row) => words.expenseKinds[row.kind], 14),
    currencyColumn(words),
    column('money', words.amount, (row) => fromMinor(row.amountMinor)),
    column('text', words.note, (row) => row.note),
  ]),
  sheet(words.handovers, rows.handovers(span), [
    column('moment', words.date, (row) => row.at),
    driverColumn(words),
    column('number', words.route, (row) => row.routeNumber),
    currencyColumn(words),
    column('money', words.expected, (row) => fromMinor(row.expectedMinor)),
    column('money', words.counted, (row) => fromMinor(row.countedMinor)),
    column('money', words.difference, (row) => fromMinor(row.countedMinor - row.expectedMinor)),
    column('text', words.countedBy, (row) => row.countedByName),
  ]),
];
