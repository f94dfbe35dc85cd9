import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { valhallaConfig } from './valhalla-config.ts';

/** Turns OpenStreetMap extracts into Valhalla's routing tiles, reporting each of its steps. */
export async function buildTiles(
  extracts: string[],
  folder: string,
  report: (step: string) => void,
) {
  const config = { ...valhallaConfig(folder), logging: { type: 'std_out', color: false } };
  // Started directly, because the package's own command takes a crash for success.
  const builder = spawn(join(await programsFolder(), 'valhalla_build_tiles'), [
    '--inline-config',
    JSON.stringify(config),
    ...extracts,
  ]);
  createInterface(builder.stdout).on('line', (line) => {
    const step = /\[INFO\] ((?:Pars|Sort|Build|Enhanc|Creat|Add|Validat)ing .*)/.exec(line)?.[1];
    if (step) report(step);
  });
  const [complaint] = await Promise.all([text(builder.stderr), once(builder, 'close')]);
  if (builder.exitCode !== 0) {
    const cause = complaint
      .trim()
      .split('\n')
      .at(-1)
      ?.replace(/^\s*what\(\):\s*/, '');
    throw new Error(
      `The streets could not be built: ${cause || builder.signalCode || builder.exitCode}`,
    );
  }
  const written = await readdir(folder, { recursive: true });
  if (!written.some((name) => name.endsWith('.gph'))) throw new Error('The extracts hold no roads');
}

async function programsFolder() {
  const entry = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  const command = join(dirname(entry), 'bin/valhalla-cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [command, 'print_bin_path']);
  return stdout.trim();
}
