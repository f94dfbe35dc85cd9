import { Injectable } from '@nestjs/common';
import { and, desc, getTableColumns, isNull, lte, sql } from 'drizzle-orm';
import { asJson, orNull, unwrap } from '../../../common/database/as-json.ts';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import { commissionRates } from '../../../schema/commission.ts';
import { companies } from '../../../schema/companies.ts';

export type CompanyRow = typeof companies.$inferSelect;

const companyWithRate = prepared((tx, { now }: Given<{ now: string }>) => {
  const today = sql`(${now}::timestamptz at time zone ${companies.timeZone})::date`;
  const rate = tx
    .select({ pct: commissionRates.pct })
    .from(commissionRates)
    .where(and(isNull(commissionRates.driverId), lte(commissionRates.since, today)))
    .orderBy(desc(commissionRates.since))
    .limit(1)
    .as('rate');
  return tx
    .select({ json: asJson({ ...getTableColumns(companies), commissionPct: orNull(rate.pct) }) })
    .from(companies)
    .leftJoinLateral(rate, sql`true`);
});

@Injectable()
export class CompanyRepository {
  constructor(private readonly db: Database) {}

  async get() {
    return found(await this.db.tx.select().from(companies));
  }

  async lock() {
    return found(await this.db.tx.select().from(companies).for('no key update'));
  }

  async insert(company: typeof companies.$inferInsert) {
    await this.db.tx.insert(companies).values(company);
  }

  async update(changes: Partial<CompanyRow>) {
    await this.db.tx.update(companies).set(changes);
  }

  async withCommissionAt(now: string) {
    return found(unwrap(await companyWithRate(this.db.tx, { now })));
  }
}
