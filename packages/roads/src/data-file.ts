import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

/** Bundled data is compressed JSON, written by the `derive-*` scripts. */
export const readDataFile = <Content>(file: URL) =>
  JSON.parse(brotliDecompressSync(readFileSync(file)).toString()) as Content;

export const writeDataFile = (file: URL, content: unknown) =>
  writeFileSync(file, brotliCompressSync(JSON.stringify(content)));
