import { basename } from 'node:path';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { noop } from 'es-toolkit';
import { formatOf, type Format, type PlaceRow } from './formats.ts';
import { tablesIn, type TextFile } from './unpack.ts';

const FORMAT_NAMES = 'Code-Point Open, ONSPD, NSPL or GeoNames';
const BATCH_ROWS = 10_000;
/** A table that has shown no format by this row is a licence, a guide or a list of codes. */
const TITLE_ROWS = 20;

/** The places in one downloaded file or archive, a batch at a time. */
export async function* readPlaces(path: string): AsyncGenerator<PlaceRow[]> {
  let isEmpty = true;
  let reading = basename(path);
  try {
    for await (const table of tablesIn(path)) {
      reading = table.name;
      for await (const batch of batchesOf(table)) {
        isEmpty = false;
        yield batch;
      }
    }
  } catch (error) {
    throw new Error(`Cannot import ${reading}: ${(error as Error).message}`, { cause: error });
  }
  if (isEmpty) {
    throw new Error(`Cannot import ${basename(path)}: it holds no places of ${FORMAT_NAMES}`);
  }
}

async function* batchesOf(table: TextFile): AsyncGenerator<PlaceRow[]> {
  let format: Format | undefined;
  let batch: PlaceRow[] = [];
  let line = 0;
  for await (const record of await rowsOf(table)) {
    const cells = record.map((cell) => cell.trim());
    line += 1;
    if (!format && line <= TITLE_ROWS) format = formatOf(cells);
    if (!format || !cells.some(Boolean)) continue;
    const row = format(cells);
    if (!row)
      throw new Error(`line ${line} is cut short or has a bad value: ${cells.join().slice(0, 80)}`);
    if (row.town?.name.includes('\ufffd')) throw new Error(`line ${line} is not UTF-8 text`);
    if (row.postcode || row.town) batch.push(row);
    if (batch.length < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function rowsOf({ bytes }: TextFile): Promise<AsyncIterable<string[]>> {
  const chunks = bytes[Symbol.asyncIterator]();
  const start = ((await chunks.next()).value as Buffer | undefined) ?? Buffer.alloc(0);
  const delimiter = ['\t', ';', '|'].find((each) => start.includes(each)) ?? ',';
  async function* whole() {
    yield start;
    yield* { [Symbol.asyncIterator]: () => chunks };
  }
  // GeoNames, which uses tabs, has stray quotation marks in its names.
  const quote = delimiter !== '\t';
  return pipeline(
    whole(),
    parse({
      delimiter,
      quote,
      bom: true,
      relax_quotes: true,
      relax_column_count: true,
      record_delimiter: ['\r\n', '\n', '\r'],
    }),
    noop,
  );
}
