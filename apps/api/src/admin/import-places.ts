import { basename } from 'node:path';
import { Command } from 'commander';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Clock } from '../common/clock.ts';
import { environment, readSettings } from '../common/config.ts';
import { openDatabase } from '../common/database/open-database.ts';
import { storePlaces } from '../modules/places/import/place-import.repository.ts';
import { readPlaces } from '../modules/places/import/read-places.ts';
import { say } from './say.ts';
import { withLocalFiles } from './sources.ts';

const REPORT_EVERY_ROWS = 250_000;

export const importPlaces = new Command('import-places')
  .summary('add postcodes and villages')
  .description(
    'Adds postcodes and villages from Code-Point Open, ONSPD, NSPL or GeoNames. ' +
      'Running servers use them at once. If any file cannot be read, nothing changes.',
  )
  .argument('<source...>', 'a file or URL: .zip, .tar.gz, .gz, .csv or .txt')
  .action(async (sources: string[]) => {
    const { DATABASE_URL } = readSettings(environment.pick({ DATABASE_URL: true }), process.env);
    const pool = await openDatabase(DATABASE_URL);
    const totals = await withLocalFiles(sources, (paths) =>
      storePlaces(drizzle(pool, { casing: 'snake_case' }), placesIn(paths), new Clock().nowIso()),
    ).finally(() => pool.end());
    for (const { country, postcodes, localities } of totals) {
      say(`${country} now has ${postcodes} imported postcodes and ${localities} localities`);
    }
  });

async function* placesIn(paths: string[]) {
  for (const path of paths) {
    say(`Reading ${basename(path)}`);
    let rows = 0;
    for await (const batch of readPlaces(path)) {
      rows += batch.length;
      if (rows % REPORT_EVERY_ROWS < batch.length) say(`  ${rows} rows`);
      yield batch;
    }
  }
  say('Storing');
}
