import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import { directory } from '../../schema/directory.ts';
import { Database } from './database.ts';
import { prepared, type Given } from './prepared.ts';

type Kind = (typeof directory.$inferSelect)['kind'];

const hashOf = (key: string) => createHash('sha256').update(key).digest('base64url');
const entry = (kind: Kind | Placeholder, keyHash: string | Placeholder) =>
  and(eq(directory.kind, kind), eq(directory.keyHash, keyHash));

const listing = prepared((db, { kind, keyHash }: Given<{ kind: Kind; keyHash: string }>) =>
  db.select().from(directory).where(entry(kind, keyHash)),
);

/** The one way to find a company without a session. All that follows runs under row security. */
@Injectable()
export class DirectoryRepository {
  constructor(private readonly db: Database) {}

  async companyOf(kind: Kind, key: string): Promise<string | undefined> {
    const [row] = await listing(this.db.unscoped, { kind, keyHash: hashOf(key) });
    return row?.companyId;
  }

  async everyCompany(): Promise<string[]> {
    const rows = await this.db.unscoped
      .select()
      .from(directory)
      .where(eq(directory.kind, 'company'));
    return rows.map((row) => row.companyId);
  }

  /** Lists keys under the company in scope; false if any is already listed. */
  async claim(kind: Kind, keys: string[]): Promise<boolean> {
    const { rowCount } = await this.db.tx.execute(sql`
      insert into ${directory} (kind, key_hash)
      select ${kind}, unnest(${sql.param(keys.map(hashOf))}::text[]) on conflict do nothing`);
    return rowCount === keys.length;
  }

  async release(kind: Kind, key: string) {
    await this.db.tx
      .delete(directory)
      .where(and(entry(kind, hashOf(key)), eq(directory.companyId, this.db.companyId)));
  }
}
