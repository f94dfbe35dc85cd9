import { connect } from '@drumbun/api/common/database/open-database';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/drumbun';

/** The address of another database on the same server. */
export const siblingDatabase = (name: string) =>
  Object.assign(new URL(DATABASE_URL), { pathname: `/${name}` }).href;

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

async function onServer(work: (client: Awaited<ReturnType<typeof connect>>) => Promise<unknown>) {
  const client = await connect(siblingDatabase('postgres'));
  await work(client).finally(() => client.end());
}

export const ensureDatabase = (url: string) =>
  onServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      nameOf(url),
    ]);
    if (!rowCount)
      await client.query(
        `create database ${client.escapeIdentifier(nameOf(url))} encoding 'UTF8' template template0`,
      );
  });

export const dropDatabase = (url: string) =>
  onServer((client) =>
    client.query(`drop database if exists ${client.escapeIdentifier(nameOf(url))} with (force)`),
  );
