import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { billingTerms, plans } from '../../../schema/subscriptions.ts';

/** What the operator offers, which is the same for every company. */
@Injectable()
export class PlansRepository {
  constructor(private readonly db: Database) {}

  list() {
    return this.db.unscoped.select().from(plans).orderBy(plans.maxDrivers);
  }

  async get(name: string) {
    return found(await this.db.unscoped.select().from(plans).where(eq(plans.name, name)));
  }

  async save({ createdAt, ...plan }: typeof plans.$inferInsert) {
    await this.db.unscoped
      .insert(plans)
      .values({ ...plan, createdAt })
      .onConflictDoUpdate({ target: plans.name, set: plan });
  }

  async remove(name: string) {
    found(await this.db.unscoped.delete(plans).where(eq(plans.name, name)).returning());
  }

  async terms() {
    const [terms] = await this.db.unscoped.select().from(billingTerms);
    return terms;
  }

  async saveTerms(terms: typeof billingTerms.$inferInsert) {
    const { rowCount } = await this.db.unscoped.update(billingTerms).set(terms);
    if (!rowCount) await this.db.unscoped.insert(billingTerms).values(terms);
  }
}
