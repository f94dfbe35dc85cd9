import { Injectable } from '@nestjs/common';
import { and, desc, isNull, lte } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import { commissionRates } from '../../../schema/commission.ts';
import { companies } from '../../../schema/companies.ts';

export type CompanyRow = typeof companies.$inferSelect;

const theCompany = prepared((tx) => tx.select().from(companies));

const latestRate = prepared((tx, { day }: Given<{ day: string }>) =>
  tx
    .select()
    .from(commissionRates)
    .where(and(isNull(commissionRates.driverId), lte(commissionRates.since, day)))
    .orderBy(desc(commissionRates.since))
    .limit(1),
);

@Injectable()
export class CompanyRepository {
  constructor(private readonly db: Database) {}

  async get() {
    return found(await theCompany(this.db.tx, {}));
  }

  async insert(company: typeof companies.$inferInsert) {
    await this.db.tx.insert(companies).values(company);
  }

  async update(changes: Partial<CompanyRow>) {
    await this.db.tx.update(companies).set(changes);
  }

  async commissionPctOn(day: string): Promise<number> {
    const [rate] = await latestRate(this.db.tx, { day });
    return rate?.pct ?? 0;
  }
}
