import { MAX_IMPORT_ROWS } from '@drumbun/shared/contracts/imports';
import { AppError } from '@drumbun/shared/errors/app-error';
import { CsvError, parse } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit';
import type { Cell } from '../../../domain/imports/cells.ts';
import {
  HEADER_WITHIN_ROWS,
  MAX_COLUMNS,
  orderTableIn,
  tooManyCells,
} from '../../../domain/imports/order-table.ts';

const SEPARATORS = [',', ';', '\t', '|'];
/** Leaves room for an empty row after each order. */
const MAX_FILE_ROWS = 3 * MAX_IMPORT_ROWS;

const LENIENT = {
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 100_000,
};

export function readCsv(bytes: Uint8Array): Cell[][] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const lines = text.split(/\r\n?|\n/, HEADER_WITHIN_ROWS);
  // Decimal commas can outnumber semicolons, so the separator is the one that finds the columns.
  const delimiter = maxBy(SEPARATORS, (separator) => {
    const { headers, fields } = orderTableIn(
      lines.map((line) => line.split(separator, MAX_COLUMNS)),
    );
    return new Set(fields).size * MAX_COLUMNS + headers.length;
  });

  try {
    const rows = parse(text, { ...LENIENT, delimiter, to: MAX_FILE_ROWS + 1 });
    if (rows.length > MAX_FILE_ROWS) throw tooManyCells();
    return rows;
  } catch (error) {
    throw error instanceof CsvError
      ? new AppError('FILE_OPEN_QUOTE', { row: Number(error.records) + 1 })
      : error;
  }
}
