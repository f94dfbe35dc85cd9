import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { ZipFile } from 'yazl';
import { Database } from '../../../common/database/database.ts';
import { FileStore } from '../../../common/file-store.ts';
import { spooledDownload } from '../../../common/http/spooled-download.ts';
import { photoKey } from '../../photos/services/photos.service.ts';
import type { ExportedTable } from './company-tables.repository.ts';

/** Each chunk is a trip to the compressing thread, too dear to make for every row. */
const CHUNK_LENGTH = 256 * 1024;
/** Twice as quick as zlib's default, for a sixth more bytes. */
const JSON_COMPRESSION = 3;

@Injectable()
export class ArchiveService {
  constructor(
    private readonly files: FileStore,
    private readonly db: Database,
  ) {}

  /** A ZIP with one JSON file a table, and the photos. */
  download(tables: ExportedTable[], photoIds: string[]) {
    const zip = new ZipFile();
    const zipped = zip.outputStream as Readable;
    const add = (path: string, content: AsyncIterable<string | Buffer>, compressionLevel: number) =>
      zip.addReadStream(
        Readable.from(content, { objectMode: false }).on('error', (error) => zipped.destroy(error)),
        path,
        { compressionLevel },
      );

    for (const { name, rows } of tables) add(`${name}.json`, jsonArray(rows), JSON_COMPRESSION);
    for (const id of photoIds)
      add(`photos/${id}.jpg`, this.contentOf(photoKey(this.db.companyId, id)), 0);
    zip.end();
    return spooledDownload('drumbun-export.zip', 'application/zip', (output) =>
      pipeline(zipped, output),
    );
  }

  private async *contentOf(key: string) {
    try {
      yield await this.files.read(key);
    } catch (error) {
      // A photo may be purged while the export runs.
      if (!(error instanceof AppError)) throw error;
    }
  }
}

async function* jsonArray(rows: ExportedTable['rows']) {
  let [text, separator] = ['[', ''];
  for await (const row of rows) {
    text += `${separator}\n${row}`;
    separator = ',';
    if (text.length < CHUNK_LENGTH) continue;
    yield text;
    text = '';
  }
  yield `${text}\n]\n`;
}
