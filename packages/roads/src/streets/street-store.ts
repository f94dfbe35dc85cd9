import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface StreetImport {
  files: string[];
  importedAt: string;
}

const MANIFEST = 'in-use.json';
const versionOf = ({ importedAt }: StreetImport) => importedAt.replace(/\D/g, '');

/** Each import has a folder of its own, and a manifest names the one in use. */
export class StreetStore {
  private readonly root: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, 'streets');
  }

  async inUse(): Promise<StreetImport | null> {
    const manifest = join(this.root, MANIFEST);
    return existsSync(manifest)
      ? (JSON.parse(await readFile(manifest, 'utf8')) as StreetImport)
      : null;
  }

  folderOf(streets: StreetImport) {
    return join(this.root, versionOf(streets));
  }

  /** Nothing changes unless `build` fills its folder without fault. */
  async replace(next: StreetImport, build: (folder: string) => Promise<void>) {
    const folder = this.folderOf(next);
    await mkdir(this.root, { recursive: true });
    await mkdir(folder);
    try {
      await build(folder);
      await writeFile(join(folder, MANIFEST), JSON.stringify(next), { flush: true });
    } catch (error) {
      await rm(folder, { recursive: true });
      throw error;
    }
    const previous = await this.inUse();
    await rename(join(folder, MANIFEST), join(this.root, MANIFEST));

    // A server may be in the middle of a route on the previous import, so that one stays.
    for (const name of await readdir(this.root)) {
      const isOlder = /^\d+$/.test(name) && name < versionOf(previous ?? next);
      if (isOlder && name !== versionOf(next)) await rm(join(this.root, name), { recursive: true });
    }
  }
}
