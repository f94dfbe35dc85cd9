import type { Payment } from '@drumbun/shared/contracts/payments';
import { fromMinor } from '@drumbun/shared/rules/money';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, inArray, sql, type Column } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { asJson, orNull, unwrap } from '../../../common/database/as-json.ts';
import { Database } from '../../../common/database/database.ts';
import { prepared, type Given } from '../../../common/database/prepared.ts';
import { payments } from '../../../schema/payments.ts';
import { users } from '../../../schema/users.ts';

const drivers = alias(users, 'drivers');
const { companyId, takenById, receivedAt, handedOverAt, ...columns } = getTableColumns(payments);

const paymentsBy = (column: Column) =>
  prepared((tx, { ids }: Given<{ ids: string[] }>) =>
    tx
      .select({
        json: asJson({
          ...columns,
          takenByName: users.name,
          driverName: orNull(drivers.name),
          reversed: sql<boolean>`(select count(*) > 0 from ${payments} reversal where reversal.reverses_id = ${payments.id})`,
        }),
      })
      .from(payments)
      .innerJoin(users, eq(users.id, payments.takenById))
      .leftJoin(drivers, eq(drivers.id, payments.driverId))
      .where(sql`${column} = any(${ids})`)
      .orderBy(payments.recordedAt, payments.receivedAt),
  );
const paymentsById = paymentsBy(payments.id);
const paymentsOfOrders = paymentsBy(payments.orderId);

@Injectable()
export class PaymentsRepository {
  constructor(private readonly db: Database) {}

  withIds(ids: string[]) {
    return this.select(paymentsById, ids);
  }

  ofOrders(orderIds: string[]) {
    return this.select(paymentsOfOrders, orderIds);
  }

  async row(id: string) {
    const [row] = await this.db.tx.select().from(payments).where(eq(payments.id, id));
    return row;
  }

  /** Does nothing if its id is taken, or the payment that it reverses is reversed already. */
  async insert(payment: typeof payments.$inferInsert) {
    await this.db.tx.insert(payments).values(payment).onConflictDoNothing();
  }

  /** A tick that is already there keeps its time. Gives how many of the payments exist. */
  async tick(ids: string[], name: 'clearedAt' | 'paidOverAt', at: string | null) {
    const { rowCount } = await this.db.tx
      .update(payments)
      .set({ [name]: at && sql`coalesce(${payments[name]}, ${at})` })
      .where(inArray(payments.id, ids));
    return rowCount;
  }

  private async select(query: typeof paymentsById, ids: string[]): Promise<Payment[]> {
    const rows = unwrap(await query(this.db.tx, { ids }));
    return rows.map(
      ({
        carriageMinor,
        codMinor,
        creditCarriageMinor,
        creditCodMinor,
        creditCurrency,
        ...row
      }) => ({
        amount: fromMinor(carriageMinor + codMinor),
        carriage: fromMinor(carriageMinor),
        cod: fromMinor(codMinor),
        credit: {
          currency: creditCurrency,
          carriage: fromMinor(creditCarriageMinor),
          cod: fromMinor(creditCodMinor),
        },
        ...row,
      }),
    );
  }
}
