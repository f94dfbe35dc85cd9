import type { TestServer } from './server.ts';

export async function tablesWith({ sql }: TestServer, column: string): Promise<string[]> {
  const rows = await sql(
    `select table_name from information_schema.columns where table_schema = 'public' and column_name = $1`,
    [column],
  );
  return rows.map((row) => row.table_name);
}

/** Every row that the company has, as text, by table. */
export async function dumpOf(server: TestServer, company: { id: string }) {
  const dump: Record<string, string> = {};
  for (const table of await tablesWith(server, 'company_id')) {
    const rows = await server.sql(
      `select t::text from ${table} t where company_id = $1 order by 1`,
      [company.id],
    );
    if (rows.length > 0) dump[table] = JSON.stringify(rows);
  }
  return dump;
}
