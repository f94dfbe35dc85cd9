import { Injectable } from '@nestjs/common';
import { sql, type SQL } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { streamRows } from '../../../common/database/stream-rows.ts';

/** Keys to the company's accounts and pages, and what is only derived from other tables. */
const WITHHELD_TABLES = ['directory', 'sessions', 'order_terms', 'order_tallies'];
const WITHHELD_COLUMNS = ['password_hash', 'push_token', 'tracking_token', 'shown_in_sessions'];

export interface ExportedTable {
  name: string;
  /** Each row as JSON. */
  rows: Iterable<string> | AsyncIterable<string>;
}

export const tableOf = (name: string, records: object[]): ExportedTable => ({
  name,
  rows: records.map((record) => JSON.stringify(record)),
});

/** Takes its list of tables from the database, so that a new table cannot be left out. */
@Injectable()
export class CompanyTablesRepository {
  constructor(private readonly db: Database) {}

  async ofCompany(): Promise<ExportedTable[]> {
    const { companyId } = this.db;
    const owned = await this.tablesWith('company_id');
    return [
      this.table('companies', sql`id = ${companyId}`),
      ...owned.map((name) => this.table(name, sql`company_id = ${companyId}`)),
    ];
  }

  async ofOrders(orderIds: string[]): Promise<ExportedTable[]> {
    return (await this.tablesWith('order_id')).map((name) =>
      this.table(name, sql`order_id = any(${sql.param(orderIds)})`),
    );
  }

  async photoIds(orderIds?: string[]): Promise<string[]> {
    const { rows } = await this.db.tx.execute<{ id: string }>(
      sql`select id from photos where ${orderIds ? sql`order_id = any(${sql.param(orderIds)})` : sql`true`}`,
    );
    return rows.map(({ id }) => id);
  }

  private async tablesWith(column: string): Promise<string[]> {
    const { rows } = await this.db.tx.execute<{ name: string }>(sql`
      select table_name as name from information_schema.columns
      where table_schema = 'public' and column_name = ${column} order by 1`);
    return rows.map(({ name }) => name).filter((name) => !WITHHELD_TABLES.includes(name));
  }

  private table(name: string, condition: SQL): ExportedTable {
    const { tx } = this.db;
    const record = sql<string>`(to_jsonb(stored) - ${sql.param(WITHHELD_COLUMNS)}::text[])::text`;
    const query = sql`select ${record} as record from ${sql.identifier(name)} as stored where ${condition}`;
    async function* rows() {
      for await (const row of streamRows(tx, { record }, () => query)) yield row.record;
    }
    return { name, rows: rows() };
  }
}
