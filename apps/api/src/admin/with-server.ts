import type { INestApplication } from '@nestjs/common';
import { Config } from '../common/config.ts';
import { Database } from '../common/database/database.ts';
import { DirectoryRepository } from '../common/database/directory.repository.ts';
import { createServer } from '../create-server.ts';
import { realPorts } from '../real-ports.ts';

/** Runs a task with the server's services, without serving or running jobs. */
export async function withServer(task: (app: INestApplication) => Promise<unknown>) {
  const config = new Config(process.env);
  const app = await createServer(config, realPorts(config));
  await task(app).finally(() => app.close());
}

/** Runs a task in a transaction of the company that an email or a bank reference belongs to. */
export const withCompanyOf = (
  kind: 'email' | 'bank_reference',
  key: string,
  task: (app: INestApplication) => Promise<unknown>,
) =>
  withServer(async (app) => {
    const companyId = await app.get(DirectoryRepository).companyOf(kind, key);
    if (!companyId) throw new Error(`No company has the ${kind.replace('_', ' ')} ${key}`);
    await app.get(Database).transactionFor(companyId, () => task(app));
  });
