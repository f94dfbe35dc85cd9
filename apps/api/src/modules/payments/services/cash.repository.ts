import type { Currency } from '@drumbun/shared/contracts/common';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { awaitsHandover, expenses, handovers } from '../../../schema/cash.ts';
import { isWithDriver, payments } from '../../../schema/payments.ts';
import { routes } from '../../../schema/routes.ts';
import { users } from '../../../schema/users.ts';

/** One of the two tables that move cash: payments put it in the bag, expenses take it out. */
interface Source {
  table: typeof payments | typeof expenses;
  isHeld: SQL;
  collected: SQL<number>;
  spent: SQL<number>;
}

const SOURCES: Source[] = [
  {
    table: payments,
    isHeld: isWithDriver,
    collected: sql`${payments.carriageMinor} + ${payments.codMinor}`,
    spent: sql`0`,
  },
  {
    table: expenses,
    isHeld: awaitsHandover,
    collected: sql`0`,
    spent: sql`${expenses.amountMinor}`,
  },
];

@Injectable()
export class CashRepository {
  constructor(private readonly db: Database) {}

  /** What no handover has counted, by route, driver and currency. */
  async held({ routeId, driverId }: { routeId?: string; driverId?: string }) {
    const movements = [];
    for (const { table, isHeld, collected, spent } of SOURCES) {
      const rows = await this.db.tx
        .select({
          bag: {
            driverId: users.id,
            driverName: users.name,
            routeId: routes.id,
            routeNumber: routes.number,
            routeName: routes.name,
            routeClosed: sql<boolean>`${routes.status} = 'closed'`,
          },
          currency: table.currency,
          collectedMinor: sql`sum(${collected})`.mapWith(Number),
          expensesMinor: sql`sum(${spent})`.mapWith(Number),
        })
        .from(table)
        .innerJoin(routes, eq(routes.id, table.routeId))
        .innerJoin(users, eq(users.id, table.driverId))
        .where(
          and(
            isHeld,
            routeId ? eq(table.routeId, routeId) : undefined,
            driverId ? eq(table.driverId, driverId) : undefined,
          ),
        )
        .groupBy(routes.companyId, routes.id, users.id, users.name, table.currency);
      movements.push(rows);
    }
    return movements.flat();
  }

  /** Marks and returns in one statement, so that nothing synced meanwhile is marked uncounted. */
  async takeIn(routeId: string, currency: Currency, handedOverAt: string) {
    const movements = [];
    for (const { table, isHeld, collected, spent } of SOURCES) {
      const rows = await this.db.tx
        .update(table)
        .set({ handedOverAt })
        .where(and(isHeld, eq(table.routeId, routeId), eq(table.currency, currency)))
        .returning({ currency: table.currency, collectedMinor: collected, expensesMinor: spent });
      movements.push(rows);
    }
    return movements.flat();
  }

  async insertHandover(handover: typeof handovers.$inferInsert) {
    await this.db.tx.insert(handovers).values(handover);
  }

  handoversOf(routeId: string) {
    return this.db.tx
      .select({ ...getTableColumns(handovers), countedByName: users.name })
      .from(handovers)
      .innerJoin(users, eq(users.id, handovers.countedById))
      .where(eq(handovers.routeId, routeId))
      .orderBy(handovers.at, handovers.currency);
  }
}
