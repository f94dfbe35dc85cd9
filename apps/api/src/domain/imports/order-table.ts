import { MAX_IMPORT_ROWS, type ImportField } from '@drumbun/shared/contracts/imports';
import { AppError } from '@drumbun/shared/errors/app-error';
import { maxBy } from 'es-toolkit';
import { textOf, type Cell } from './cells.ts';
import { headerKey, recognise, sideNamedIn } from './headers.ts';

export const MAX_COLUMNS = 200;
/** How far down the header may be, under titles and empty rows. */
export const HEADER_WITHIN_ROWS = 30;
const MAX_HEADER_LENGTH = 120;

export interface SheetRow {
  number: number;
  cells: Cell[];
}

export interface OrderTable {
  /** Each unlike the others, so that it can name its column. */
  headers: string[];
  fields: (ImportField | null)[];
  rows: SheetRow[];
}

export const tooManyCells = () =>
  new AppError('FILE_TOO_MANY_CELLS', { rows: MAX_IMPORT_ROWS, columns: MAX_COLUMNS });

const textsOf = (row?: SheetRow) =>
  row?.cells
    .slice(0, MAX_COLUMNS)
    .map((cell) => textOf(cell).replace(/\s+/g, ' ').slice(0, MAX_HEADER_LENGTH).trim()) ?? [];
const filled = (texts: string[]) => texts.filter(Boolean).length;

/** Finds the row of column names, and the orders under it. */
export function orderTableIn(sheet: Cell[][]): OrderTable {
  const rows = sheet
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => textOf(cell)));
  const candidates = rows.slice(0, HEADER_WITHIN_ROWS).map((row, index) => {
    const names = underGroups(textsOf(row), textsOf(rows[index - 1]));
    // A row with a phone number is an order, whatever words it holds.
    const isOrder = names.some((name) => /^\D?(\d\W?){9,}$/.test(name));
    return { index, names, likeness: isOrder ? 0 : new Set(recognise(names)).size * filled(names) };
  });
  const header = maxBy(candidates, ({ likeness }) => likeness);
  if (!header?.likeness) return { headers: [], fields: [], rows: [] };

  const headerText = rows[header.index]?.cells.join();
  return {
    headers: distinct(header.names),
    fields: recognise(header.names),
    rows: rows
      .slice(header.index + 1)
      .filter((row) => row.cells.join() !== headerText && !isTotal(row)),
  };
}

/** "Expeditor" in a merged cell over "Nume | Telefon" is read as part of the first of them. */
function underGroups(names: string[], above: string[]) {
  const sides = above.map(sideNamedIn);
  if (!sides.includes('sender') || !sides.includes('recipient') || filled(above) >= filled(names))
    return names;
  return names.map((name, index) =>
    sides[index] || !name ? `${above[index] ?? ''} ${name}`.trim() : name,
  );
}

const distinct = (names: string[]) =>
  names.map((name, index) =>
    name && names.findIndex((other) => headerKey(other) === headerKey(name)) === index
      ? name
      : `${name} (${index + 1})`.trim(),
  );

const isTotal = ({ cells }: SheetRow) =>
  /^(sub|grand )?total(uri|s| general)?:?$/i.test(textOf(cells.find((cell) => textOf(cell))));

const REQUIRED: ImportField[][] = [
  ['sender.name'],
  ['sender.phone'],
  ['sender.address', 'sender.locality'],
  ['recipient.name'],
  ['recipient.phone'],
  ['recipient.address', 'recipient.locality'],
  ['weightKg'],
];

export const columnFaults = ({ headers, fields }: OrderTable) => ({
  missing: REQUIRED.filter((either) => !either.some((field) => fields.includes(field))).flatMap(
    (either) => either.slice(0, 1),
  ),
  doubled: headers.filter((_, index) => {
    const field = fields[index];
    return field && !mayRepeat(field) && fields.indexOf(field) !== fields.lastIndexOf(field);
  }),
});

/** Several columns of these are joined, as "Address 1" and "Address 2" are. */
const mayRepeat = (field: ImportField) => /address|notes|description|reference|^date/.test(field);
