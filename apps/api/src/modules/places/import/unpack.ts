import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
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
  else if (/\.(tar\.gz|tgz)$/i.test(path)) yield* tablesInTar(gunzipped(path));
  else
    yield {
      name: basename(path),
      bytes: /\.gz$/i.test(path) ? gunzipped(path) : createReadStream(path),
    };
}

async function* tablesInZip(path: string): AsyncGenerator<TextFile> {
  const zip = await openPromise(path);
  for await (const entry of zip.eachEntry()) {
    const name = entry.fileName;
    if (isTable(name)) yield { name, bytes: await zip.openReadStreamPromise(entry) };
  }
}

async function* tablesInTar(archive: Readable): AsyncGenerator<TextFile> {
  const entries = extract();
  archive.on('error', (error) => entries.destroy(error)).pipe(entries);
  for await (const entry of entries) {
    if (isTable(entry.header.name)) yield { name: entry.header.name, bytes: entry };
    entry.resume();
  }
}
