import { z } from 'zod';
import type { ErrorCode } from '../errors/catalogue.ts';
import { currency, id, language, side, text } from './common.ts';
import { OFFICE, type Contracts } from './endpoint.ts';

export const MAX_IMPORT_ROWS = 20_000;

export const partyColumn = z.enum([
  'name',
  'phone',
  'address',
  'locality',
  'county',
  'postcode',
  'country',
  'email',
]);
const orderColumn = z.enum([
  'count',
  'weightKg',
  'description',
  'codAmount',
  'price',
  'currency',
  'paymentMethod',
  'payer',
  'pickupDate',
  'deliveryDate',
  'notes',
  'value',
  'hsCode',
  'reference',
  'date',
]);

/** What a column can hold. */
export const importField = z.enum([
  ...side.options.flatMap((party) =>
    partyColumn.options.map((part) => `${party}.${part}` as const),
  ),
  ...orderColumn.options,
]);

/** JSON in one field of a multipart body. */
const json = <T>(schema: z.ZodType<T>) =>
  z
    .string()
    .transform((typed): unknown => {
      try {
        return JSON.parse(typed);
      } catch {
        return typed;
      }
    })
    .pipe(schema)
    .optional();

const importOptions = z.object({
  /** Corrects what was recognised: `{"Header": "sender.name"}`, or null to ignore the column. */
  mapping: json(z.record(text(300), importField.nullable())),
  /** Replaces cells, by row number: `{"7": {"sender.phone": "0740 000 101"}}`. */
  fixes: json(z.record(z.string(), z.partialRecord(importField, z.string().max(1000)))),
  sheet: z.string().max(100).optional(),
  /** For rows that name none. */
  currency: currency.optional(),
  /** Makes rows that were imported before count as new orders, once for each id. */
  id: id.optional(),
});

const rowError = z.object({
  /** As the spreadsheet numbers it. */
  row: z.int(),
  /** Null when the file has no column for the field. */
  column: z.string().nullable(),
  field: importField.nullable(),
  value: z.string(),
  code: z.custom<ErrorCode>(),
  details: z.looseObject({}),
  message: z.string(),
});

const outcome = z.object({ created: z.int(), skipped: z.int(), errors: z.array(rowError) });

const preview = outcome.extend({
  sheets: z.array(z.string()),
  columns: z.array(
    z.object({ header: z.string(), field: importField.nullable(), example: z.string() }),
  ),
  /** While a field has no column, or several, no row is read. */
  missing: z.array(importField),
  doubled: z.array(z.string()),
  firstOrders: z.array(
    z.object({
      row: z.int(),
      sender: z.string(),
      recipient: z.string(),
      count: z.int(),
      weightKg: z.number(),
      codAmount: z.number(),
      currency,
    }),
  ),
});

export type PartyColumn = z.infer<typeof partyColumn>;
export type OrderColumn = z.infer<typeof orderColumn>;
export type ImportField = z.infer<typeof importField>;
export type ImportOptions = z.infer<typeof importOptions>;
export type RowError = z.infer<typeof rowError>;
export type ImportOutcome = z.infer<typeof outcome>;
export type ImportPreview = z.infer<typeof preview>;

const ofFile = {
  method: 'POST',
  access: OFFICE,
  body: importOptions,
  upload: { maxBytes: 10_000_000 },
} as const;

export const importsApi = {
  preview: {
    ...ofFile,
    summary: 'Say what importing a file would do, storing nothing',
    path: '/order-import/preview',
    response: preview,
  },
  run: {
    ...ofFile,
    summary: 'Import the good rows of an XLSX or CSV file',
    path: '/orders/import',
    response: outcome,
    changes: ['orders'],
  },
  template: {
    summary: 'An empty workbook with the columns that are recognised',
    method: 'GET',
    path: '/order-import/template',
    access: OFFICE,
    query: z.object({ language: language.default('ro') }),
    response: 'raw',
  },
} as const satisfies Contracts;
