import { randomUUID } from 'node:crypto';
import type { Tariff, TariffFields } from '@drumbun/shared/contracts/tariffs';
import { AppError } from '@drumbun/shared/errors/app-error';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { tariffs } from '../../../schema/tariffs.ts';

const UNIQUE_VIOLATION = '23505';

@Injectable()
export class TariffsRepository {
  constructor(private readonly db: Database) {}

  async list(): Promise<Tariff[]> {
    const rows = await this.db.tx
      .select()
      .from(tariffs)
      .orderBy(tariffs.fromCountry, tariffs.toCountry, tariffs.currency);
    return rows.map(toTariff);
  }

  async insertOnce({ id = randomUUID(), ...fields }: TariffFields & { id?: string }) {
    await this.db.tx
      .insert(tariffs)
      .values({ ...toRow(fields), id })
      .onConflictDoNothing();
    const [stored] = await this.db.tx.select().from(tariffs).where(eq(tariffs.id, id));
    if (!stored) throw new AppError('TARIFF_EXISTS');
    return toTariff(stored);
  }

  async update(id: string, fields: TariffFields): Promise<Tariff> {
    const rows = await this.db.tx
      .update(tariffs)
      .set(toRow(fields))
      .where(eq(tariffs.id, id))
      .returning()
      .catch((error: Error) => {
        const isTaken =
          error.cause instanceof DatabaseError && error.cause.code === UNIQUE_VIOLATION;
        throw isTaken ? new AppError('TARIFF_EXISTS') : error;
      });
    return toTariff(found(rows));
  }

  async remove(id: string): Promise<Tariff> {
    return toTariff(found(await this.db.tx.delete(tariffs).where(eq(tariffs.id, id)).returning()));
  }
}

const toRow = ({ perKg, minimum, ...lane }: TariffFields) => ({
  ...lane,
  perKgMinor: toMinor(perKg),
  minimumMinor: toMinor(minimum),
});

function toTariff(row: typeof tariffs.$inferSelect): Tariff {
  const { companyId, perKgMinor, minimumMinor, ...lane } = row;
  return { ...lane, perKg: fromMinor(perKgMinor), minimum: fromMinor(minimumMinor) };
}
