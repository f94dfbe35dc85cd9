import type { ImportField } from '@drumbun/shared/contracts/imports';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { importColumns } from '../../../schema/imports.ts';

type Meanings = Map<string, ImportField | null>;

@Injectable()
export class ImportColumnsRepository {
  constructor(private readonly db: Database) {}

  async recall(): Promise<Meanings> {
    const rows = await this.db.tx.select().from(importColumns);
    return new Map(rows.map(({ header, field }) => [header, field]));
  }

  async remember(meanings: Meanings) {
    if (meanings.size === 0) return;
    await this.db.tx
      .insert(importColumns)
      .values([...meanings].map(([header, field]) => ({ header, field })))
      .onConflictDoUpdate({
        target: [importColumns.companyId, importColumns.header],
        set: { field: sql`excluded.field` },
      });
  }
}
