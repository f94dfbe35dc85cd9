import { access, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { say } from './say.ts';

/** Runs `work` on local files, downloading those given as URLs and removing them afterwards. */
export async function withLocalFiles<Result>(
  sources: string[],
  work: (paths: string[]) => Promise<Result>,
) {
  const downloads = await mkdtemp(join(tmpdir(), 'drumbun-import-'));
  try {
    const paths: string[] = [];
    for (const source of sources) {
      const path = /^https?:\/\//.test(source)
        ? await download(source, downloads)
        : resolve(source);
      await access(path).catch(() => Promise.reject(new Error(`There is no file at ${path}`)));
      paths.push(path);
    }
    return await work(paths);
  } finally {
    await rm(downloads, { recursive: true });
  }
}

async function download(url: string, downloads: string) {
  say(`Downloading ${url}`);
  // A folder each, since GeoNames calls both of a country's files RO.zip.
  const path = join(await mkdtemp(join(downloads, 'file-')), basename(new URL(url).pathname));
  try {
    const { ok, status, body } = await fetch(url);
    if (!ok || !body) throw new Error(`the server answered ${status}`);
    await writeFile(path, body);
    return path;
  } catch (error) {
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new Error(`Could not download ${url}: ${message}`, { cause: error });
  }
}
