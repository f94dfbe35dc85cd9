import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { counters } from '../../schema/counters.ts';
import { Database } from './database.ts';
import { found } from './rows.ts';

@Injectable()
export class CountersRepository {
  constructor(private readonly db: Database) {}

  /** Reserves `count` numbers in a row and gives the first. Concurrent callers wait their turn. */
  async take(name: string, count = 1): Promise<number> {
    const rows = await this.db.tx
      .insert(counters)
      .values({ name, value: count })
      .onConflictDoUpdate({
        target: [counters.companyId, counters.name],
        set: { value: sql`${counters.value} + ${count}` },
      })
      .returning();
    return found(rows).value - count + 1;
  }
}
