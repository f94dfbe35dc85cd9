import { PLANNING_STEPS, type DayPlan } from '@drumbun/shared/contracts/day-plans';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { dayPlans } from '../../../schema/day-plans.ts';
import { routes } from '../../../schema/routes.ts';

export type StoredPlan = DayPlan & { routeIds: string[] };
type PlanChanges = Partial<Pick<StoredPlan, 'status' | 'progress' | 'routeIds' | 'entryOrder'>>;

const { companyId, ...storedColumns } = getTableColumns(dayPlans);
// Spelled out, since Drizzle leaves the table's name off a column in a one-table select.
const ownRoutes = sql`${routes} where routes.id = any(day_plans.route_ids)`;
const planColumns = {
  ...storedColumns,
  revision: sql<number>`(select coalesce(sum(routes.version), 0)::int from ${ownRoutes})`,
};
const hasDraft = sql`exists (select from ${ownRoutes} and routes.status = 'draft' and routes.discarded_at is null)`;
const isBeingPlanned = inArray(dayPlans.status, PLANNING_STEPS);

@Injectable()
export class DayPlansRepository {
  constructor(private readonly db: Database) {}

  async find(id: string): Promise<StoredPlan | undefined> {
    const [plan] = await this.select().where(eq(dayPlans.id, id));
    return plan;
  }

  async get(id: string): Promise<StoredPlan> {
    return found(await this.select().where(eq(dayPlans.id, id)));
  }

  newestOpen(limit: number): Promise<StoredPlan[]> {
    return this.select()
      .where(or(isBeingPlanned, and(eq(dayPlans.status, 'ready'), hasDraft)))
      .orderBy(desc(dayPlans.createdAt))
      .limit(limit);
  }

  async insertOnce(plan: Pick<DayPlan, 'id' | 'request' | 'createdAt'>) {
    await this.db.tx
      .insert(dayPlans)
      .values({ ...plan, status: 'queued', routeIds: [] })
      .onConflictDoNothing();
  }

  async update(id: string, changes: PlanChanges) {
    await this.db.tx.update(dayPlans).set(changes).where(eq(dayPlans.id, id));
  }

  /** False, and no change, if planning is over or was cancelled. */
  async advance(id: string, changes: PlanChanges): Promise<boolean> {
    const { rowCount } = await this.db.tx
      .update(dayPlans)
      .set(changes)
      .where(and(eq(dayPlans.id, id), isBeingPlanned));
    return rowCount === 1;
  }

  private select() {
    return this.db.tx.select(planColumns).from(dayPlans);
  }
}
