import type { Readable } from 'node:stream';
import { AppError } from '@drumbun/shared/errors/app-error';
import readExcelFile from 'read-excel-file/node';
import { fromBufferPromise } from 'yauzl';
import { ZipFile } from 'yazl';
import type { Cell } from '../../../domain/imports/cells.ts';
import { tooManyCells } from '../../../domain/imports/order-table.ts';

const MAX_UNPACKED_MB = 60;
const MAX_PARTS = 500;
const MAX_CELLS = 4_000_000;
/** Excel's longest cell, with every character escaped. */
const MAX_ELEMENT_BYTES = 250_000;

export async function readWorkbook(bytes: Buffer): Promise<{ name: string; rows: Cell[][] }[]> {
  const sheets = await readExcelFile(await vetted(bytes));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(plain)),
  }));
}

/** A date as the text that the sheet shows, to the nearest minute: it belongs to no zone. */
const plain = (cell: unknown) =>
  cell instanceof Date
    ? new Date(+cell + 30_000).toJSON()?.slice(0, 16).replace('T', ' ')
    : (cell as Cell);

/** The reader unpacks whatever it is given, so it gets only the parts that were measured. */
async function vetted(bytes: Buffer): Promise<Readable> {
  const source = await fromBufferPromise(bytes);
  const copy = new ZipFile();
  let size = 0;
  let cells = 0;

  for await (const entry of source.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > MAX_UNPACKED_MB * 1e6 || source.entryCount > MAX_PARTS)
      throw new AppError('FILE_UNPACKS_TOO_LARGE', { max: MAX_UNPACKED_MB });
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;

    // yauzl fails as soon as a part outgrows the size that it declared.
    cells += await gridSizeOf(await source.openReadStreamPromise(entry));
    if (cells > MAX_CELLS) throw tooManyCells();
    copy.addReadStreamLazy(entry.fileName, { compress: false }, (use) =>
      source.openReadStream(entry, use),
    );
  }
  copy.end();
  return copy.outputStream as Readable;
}

/** The reader fills in every cell up to the last row and column that a sheet names. */
async function gridSizeOf(part: Readable) {
  let rows = 0;
  let columns = 1;
  let openTag = '';
  for await (const chunk of part.setEncoding('latin1')) {
    const xml = openTag + chunk;
    openTag = xml.slice(Math.max(0, xml.lastIndexOf('<')));
    if (openTag.length > MAX_ELEMENT_BYTES) throw new AppError('FILE_UNREADABLE');
    for (const [, letters = '', row] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)/g)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(
        columns,
        [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
      );
    }
  }
  return rows * columns;
}
