import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';

const BUNDLES = [
  { app: 'apps/web', platform: 'web', forbidden: /(^|\/)(dev|test|bench)\// },
  ...['ios', 'android'].map((platform) => ({
    app: 'apps/mobile',
    platform,
    forbidden: /(^|\/)(dev|test|bench|apps\/web)\//,
  })),
];

/** Exports a production bundle, and lists our own files in it. */
async function sourcesOf(app: string, platform: string): Promise<string[]> {
  const folder = await mkdtemp(join(tmpdir(), 'drumbun-bundle-'));
  await execa({
    cwd: app,
    preferLocal: true,
    env: { API_URL: 'https://drumbun.example' },
  })`expo export --platform ${platform} --source-maps --no-bytecode --output-dir ${folder}`;

  const sources: string[] = [];
  for (const file of await readdir(folder, { recursive: true })) {
    if (!file.endsWith('.js.map')) continue;
    sources.push(
      ...(JSON.parse(await readFile(join(folder, file), 'utf8')) as { sources: string[] }).sources,
    );
  }
  await rm(folder, { recursive: true });
  return sources.filter((source) => !source.includes('node_modules'));
}

for (const { app, platform, forbidden } of BUNDLES) {
  const sources = await sourcesOf(app, platform);
  const strays = sources.filter((source) => forbidden.test(source));
  if (sources.length === 0) throw new Error(`The ${platform} bundle has no source map to check`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds:\n${strays.join('\n')}`);
  console.log(`${platform}: ${sources.length} of our files, none from dev or test`);
}
