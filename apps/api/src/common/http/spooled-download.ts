import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { StreamableFile } from '@nestjs/common';

/**
 * A download written to a nameless temporary file first, so that memory stays flat, and its
 * transaction ends as soon as the rows are read, however slowly the client then downloads.
 */
export async function spooledDownload(
  fileName: string,
  type: string,
  write: (output: Writable) => Promise<unknown>,
) {
  const path = join(tmpdir(), `drumbun-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  const output = (await open(path, 'w')).createWriteStream();
  try {
    await unlink(path);
    await Promise.all([finished(output), write(output)]);
  } catch (error) {
    output.destroy();
    await file.close();
    throw error;
  }
  return new StreamableFile(file.createReadStream(), {
    type,
    disposition: `attachment; filename="${fileName}"`,
    length: output.bytesWritten,
  });
}
