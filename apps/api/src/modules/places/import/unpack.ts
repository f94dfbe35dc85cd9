import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { noop } from 'es-toolkit';
import { extract } from 'tar-stream';
import { openPromise } from 'yauzl';

export interface TextFile {
  name: string;
  bytes: AsyncIterable<Buffer>;
}

const isTable = (path: string) => /^[^.].*\.(csv|txt|tsv)$/i.test(basename(path));
// A failure reaches whoever reads the stream.
const gunzipped = (path: string) => pipeline(createReadStream(path), createGunzip(), noop);

/** The tables in a download, without unpacking it to disk. Read each before asking for the next. */
export async function* tablesIn(path: string): AsyncGenerator<TextFile> {
  if (/\.zip$/i.test(path)) yield* tablesInZip(path);
  else if (/\.(tar\.gz|tgz)$/i.test(path)) yield* tablesInTar(path);
  else
    yield {
      name: basename(path),
      bytes: /\.gz$/i.test(path) ? gunzipped(path) : createReadStream(path),
    };
}

async function* tablesInZip(path: string): AsyncGenerator<TextFile> {
  const zip = await openPromise(path);
  for await (const entry of zip.eachEntry()) {
    if (isTable(entry.fileName))
      yield {
        name: `${basename(path)}/${entry.fileName}`,
        bytes: await zip.openReadStreamPromise(entry),
      };
  }
}

async function* tablesInTar(path: string): AsyncGenerator<TextFile> {
  const entries = extract();
  gunzipped(path)
    .on('error', (error) => entries.destroy(error))
    .pipe(entries);
  for await (const entry of entries) {
    if (isTable(entry.header.name))
      yield {
        name: `${basename(path)}/${entry.header.name}`,
        bytes: entry as AsyncIterable<Buffer>,
      };
    entry.resume();
  }
}
