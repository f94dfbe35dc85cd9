import { MAX_IMPORT_ROWS } from '@drumbun/shared/contracts/imports';
import { AppError } from '@drumbun/shared/errors/app-error';
import {
  orderTableIn,
  tooManyCells,
  type OrderTable,
} from '../../../domain/imports/order-table.ts';
import { readCsv } from './read-csv.ts';
import { readWorkbook } from './read-workbook.ts';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** A sheet with fewer known columns is a price list or a note, if any other has more. */
const ORDER_SHEET_FIELDS = 4;

export type FileReading =
  { tables: (OrderTable & { name: string })[] } | { refusal: Pick<AppError, 'code' | 'details'> };

/** A refusal is returned, since an error's class does not survive the trip between threads. */
export default async function readFile(content: Uint8Array): Promise<FileReading> {
  try {
    return { tables: await tablesIn(Buffer.from(content)) };
  } catch (error) {
    const { code, details } = error instanceof AppError ? error : new AppError('FILE_UNREADABLE');
    return { refusal: { code, details } };
  }
}

async function tablesIn(bytes: Buffer) {
  const sheets =
    bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE
      ? await readWorkbook(bytes)
      : [{ name: '', rows: readCsv(bytes) }];
  const filled = sheets
    .map(({ name, rows }) => ({ name, ...orderTableIn(rows) }))
    .filter(({ rows }) => rows.length > 0);
  const ofOrders = filled.filter(
    ({ fields }) => fields.filter(Boolean).length >= ORDER_SHEET_FIELDS,
  );
  const tables = ofOrders.length > 0 ? ofOrders : filled;

  if (tables.some(({ rows }) => rows.length > MAX_IMPORT_ROWS)) throw tooManyCells();
  return tables;
}
