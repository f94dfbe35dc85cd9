import type { CommissionRate } from '@drumbun/shared/contracts/commission';
import { Injectable } from '@nestjs/common';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { commissionRates } from '../../../schema/commission.ts';

const { companyId, ...columns } = getTableColumns(commissionRates);

@Injectable()
export class CommissionRepository {
  constructor(private readonly db: Database) {}

  list(): Promise<CommissionRate[]> {
    return this.db.tx.select(columns).from(commissionRates).orderBy(desc(columns.since));
  }

  async upsert(rate: Omit<CommissionRate, 'id'>): Promise<CommissionRate> {
    const rows = await this.db.tx
      .insert(commissionRates)
      .values(rate)
      .onConflictDoUpdate({
        target: [companyId, columns.driverId, columns.since],
        set: { pct: rate.pct },
      })
      .returning(columns);
    return found(rows);
  }

  async remove(id: string): Promise<CommissionRate> {
    return found(
      await this.db.tx.delete(commissionRates).where(eq(columns.id, id)).returning(columns),
    );
  }
}
