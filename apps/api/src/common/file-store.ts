import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { AppError } from '@drumbun/shared/errors/app-error';

/** Files by key, such as `companies/<id>/photos/<id>.jpg`. Keys never hold users' text. */
export abstract class FileStore {
  abstract write(key: string, content: Buffer): Promise<void>;
  /** Fails with `NOT_FOUND` if there is no such file. */
  abstract read(key: string): Promise<Buffer>;
  /** Removes the file, or every file under the key. */
  abstract remove(key: string): Promise<void>;
}

export const companyFolder = (companyId: string) => `companies/${companyId}`;

export class DiskFileStore implements FileStore {
  constructor(private readonly root: string) {}

  async write(key: string, content: Buffer) {
    const path = join(this.root, key);
    const draft = `${path}.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, content, { flush: true });
    await rename(draft, path);
  }

  read(key: string) {
    return readFile(join(this.root, key)).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new AppError('NOT_FOUND') : error;
    });
  }

  remove(key: string) {
    return rm(join(this.root, key), { recursive: true, force: true });
  }
}
