import type { Conflict } from '@drumbun/shared/contracts/stops';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { found } from '../../../common/database/rows.ts';
import { conflicts } from '../../../schema/conflicts.ts';
import { orders } from '../../../schema/orders.ts';
import { users } from '../../../schema/users.ts';

const { companyId, userId, resolvedAt, ...conflictColumns } = getTableColumns(conflicts);

const unresolvedOnRoute = prepared((tx, { routeId }: Given<{ routeId: string }>) =>
  tx
    .select({ ...conflictColumns, awb: orders.awb, userName: users.name })
    .from(conflicts)
    .innerJoin(orders, eq(orders.id, conflicts.orderId))
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(conflicts.routeId, routeId), isNull(resolvedAt)))
    .orderBy(conflicts.at),
);

@Injectable()
export class ConflictsRepository {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  unresolvedOn(routeId: string): Promise<Conflict[]> {
    return unresolvedOnRoute(this.db.tx, { routeId });
  }

  async insertOnce(conflict: typeof conflicts.$inferInsert) {
    await this.db.tx.insert(conflicts).values(conflict).onConflictDoNothing();
  }

  async resolve(id: string) {
    found(
      await this.db.tx
        .update(conflicts)
        .set({ resolvedAt: this.clock.nowIso() })
        .where(eq(conflicts.id, id))
        .returning(),
    );
  }
}
