import { basename } from 'node:path';
import { buildTiles } from '@drumbun/roads/streets/build-tiles';
import { StreetStore } from '@drumbun/roads/streets/street-store';
import { Command } from 'commander';
import { Clock } from '../common/clock.ts';
import { environment, readSettings } from '../common/config.ts';
import { say } from './say.ts';
import { withLocalFiles } from './sources.ts';

export const importRoads = new Command('import-roads')
  .summary('route along every street')
  .description(
    'Builds street routing from OpenStreetMap extracts, in place of any earlier import: ' +
      'name all your regions each time. Running servers switch over once it has succeeded.',
  )
  .argument('<source...>', 'a file or URL: .osm.pbf')
  .action((sources: string[]) =>
    withLocalFiles(sources, async (paths) => {
      const { DATA_DIR } = readSettings(environment.pick({ DATA_DIR: true }), process.env);
      const files = paths.map((path) => basename(path));
      await new StreetStore(DATA_DIR).replace(
        { files, importedAt: new Clock().nowIso() },
        (folder) => buildTiles(paths, folder, say),
      );
      say(`Routes now follow the streets of ${files.join(', ')}`);
    }),
  );
