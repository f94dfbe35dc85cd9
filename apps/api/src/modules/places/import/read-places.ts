import { basename } from 'node:path';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { noop } from 'es-toolkit';
import type { PlaceRow } from './formats.ts';
import { tableReader } from './table-reader.ts';
import { tablesIn, type TextFile } from './unpack.ts';

const FORMAT_NAMES = 'Code-Point Open, ONSPD, NSPL or GeoNames';
const BATCH_ROWS = 10_000;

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
  const read = tableReader();
  let batch: PlaceRow[] = [];
  for await (const cells of await rowsOf(table)) {
    const row = read(cells);
    if (row.postcode || row.town) batch.push(row);
    if (batch.length < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function rowsOf({ name, bytes }: TextFile): Promise<AsyncIterable<string[]>> {
  const chunks = bytes[Symbol.asyncIterator]();
  const start = ((await chunks.next()).value as Buffer | undefined) ?? Buffer.alloc(0);
  const delimiter = ['\t', ';', '|'].find((each) => start.includes(each)) ?? ',';
  async function* whole() {
    yield start;
    yield* { [Symbol.asyncIterator]: () => chunks };
  }
  // GeoNames' names, and the guides inside archives, have stray quotation marks.
  const quote = delimiter === ',' && !/\.txt$/i.test(name);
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
