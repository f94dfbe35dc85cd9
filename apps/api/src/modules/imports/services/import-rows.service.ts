import type { ImportOptions, ImportOutcome } from '@drumbun/shared/contracts/imports';
import type { NewOrder } from '@drumbun/shared/contracts/order';
import { Injectable } from '@nestjs/common';
import { chunk } from 'es-toolkit';
import { Database } from '../../../common/database/database.ts';
import { putsMonthFirst } from '../../../domain/typed/dates.ts';
import type { OrderTable } from '../../../domain/imports/order-table.ts';
import { rowNamer } from '../../../domain/imports/row-identity.ts';
import { addressIn, orderIn } from '../../../domain/imports/row-order.ts';
import { RowReader } from '../../../domain/imports/row-reader.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { OrderIntakeService } from '../../orders/services/order-intake.service.ts';
import { PlacesService } from '../../places/services/places.service.ts';

/** Each batch is one transaction, so that the company's other orders never wait long for a number. */
const BATCH_ROWS = 500;

export type ReadyOrder = NewOrder & { id: string; row: number };

@Injectable()
export class ImportRowsService {
  constructor(
    private readonly intake: OrderIntakeService,
    private readonly places: PlacesService,
    private readonly company: CompanyService,
    private readonly db: Database,
  ) {}

  /** Hands each batch of good rows that are not stored yet to `take`, inside a transaction. */
  async sift(
    table: OrderTable,
    { fixes, currency, id }: ImportOptions,
    take: (orders: ReadyOrder[]) => unknown,
  ): Promise<ImportOutcome> {
    const company = await this.db.transaction(() => this.company.get());
    const rows = table.rows.map((row) => new RowReader(table, row, fixes?.[row.number]));
    const datesInDoubt = table.rows.some(({ cells }) =>
      cells.some(
        (cell, index) =>
          table.fields[index]?.endsWith('Date') && putsMonthFirst(String(cell).trim()),
      ),
    );
    const idOf = rowNamer(id ?? company.id);
    const counts = { created: 0, skipped: 0 };

    for (const batch of chunk(rows, BATCH_ROWS)) {
      const found = await this.places.lookUpMany(
        batch.flatMap((row) => [addressIn(row, 'sender'), addressIn(row, 'recipient')]),
      );
      const good = batch.flatMap((row, index) => {
        const located = { sender: found[2 * index], recipient: found[2 * index + 1] };
        const order = orderIn(row, { located, currency, datesInDoubt, timeZone: company.timeZone });
        return order ? { id: idOf(order, row), row: row.row.number, ...order } : [];
      });

      await this.db.transaction(async () => {
        const stored = await this.intake.storedAmong(good.map((order) => order.id));
        await take(good.filter((order) => !stored.has(order.id)));
        counts.created += good.length - stored.size;
        counts.skipped += stored.size;
      });
    }
    return { ...counts, errors: rows.flatMap((row) => row.errors) };
  }
}
