import { Command } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';
import { accountCommands } from './accounts.ts';
import { billingCommands } from './billing.ts';
import { importPlaces } from './import-places.ts';
import { importRoads } from './import-roads.ts';

const program = new Command('npm run admin --').description(
  "The operator's tasks. They read the same settings as the server.",
);
for (const command of [...accountCommands, ...billingCommands, importPlaces, importRoads])
  program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  // Drizzle's own message lists every parameter of the query.
  const fault = error instanceof DrizzleQueryError ? error.cause : error;
  program.error(fault instanceof Error ? fault.message : String(fault));
}
