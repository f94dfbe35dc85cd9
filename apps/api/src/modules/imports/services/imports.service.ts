import type {
  ImportOptions,
  ImportOutcome,
  ImportPreview,
} from '@drumbun/shared/contracts/imports';
import { AppError } from '@drumbun/shared/errors/app-error';
import { piecesOf, weightOf } from '@drumbun/shared/rules/parcels';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Database } from '../../../common/database/database.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { workerPool } from '../../../common/worker-pool.ts';
import { textOf } from '../../../domain/imports/cells.ts';
import { headerKey } from '../../../domain/imports/headers.ts';
import { columnFaults, type OrderTable } from '../../../domain/imports/order-table.ts';
import { OrderIntakeService } from '../../orders/services/order-intake.service.ts';
import type { FileReading } from '../files/read-file.worker.ts';
import { ImportColumnsRepository } from './import-columns.repository.ts';
import { ImportRowsService, type ReadyOrder } from './import-rows.service.ts';

const ORDERS_SHOWN = 5;

const correctionsIn = ({ mapping = {} }: ImportOptions, { headers }: OrderTable) =>
  new Map(
    Object.entries(mapping)
      .filter(([header]) => headers.includes(header))
      .map(([header, field]) => [headerKey(header), field]),
  );

@Injectable()
export class ImportsService implements OnApplicationShutdown {
  private readonly reader = workerPool<Uint8Array, FileReading>(
    '../files/read-file.worker',
    import.meta.url,
  );

  constructor(
    private readonly rows: ImportRowsService,
    private readonly columns: ImportColumnsRepository,
    private readonly intake: OrderIntakeService,
    private readonly db: Database,
  ) {}

  async preview(file: Buffer, options: ImportOptions): Promise<ImportPreview> {
    const { table, sheets } = await this.open(file, options);
    const faults = columnFaults(table);
    const readable =
      faults.missing.length + faults.doubled.length === 0 ? table : { ...table, rows: [] };
    const first: ReadyOrder[] = [];
    const outcome = await this.rows.sift(readable, options, (orders) =>
      first.push(...orders.slice(0, ORDERS_SHOWN - first.length)),
    );

    return {
      ...outcome,
      ...faults,
      sheets,
      columns: table.headers.map((header, index) => ({
        header,
        field: table.fields[index] ?? null,
        example: textOf(table.rows.find(({ cells }) => cells[index])?.cells[index]).slice(0, 80),
      })),
      firstOrders: first.map(({ row, sender, recipient, parcels, codAmount, currency }) => ({
        row,
        sender: sender.name,
        recipient: recipient.name,
        count: piecesOf(parcels),
        weightKg: weightOf(parcels),
        codAmount,
        currency,
      })),
    };
  }

  async run(caller: Caller, file: Buffer, options: ImportOptions): Promise<ImportOutcome> {
    const { table, sheets } = await this.open(file, options);
    const { missing, doubled } = columnFaults(table);
    if (sheets.length > 1 && options.sheet !== table.name)
      throw new AppError('FILE_SEVERAL_SHEETS', { sheets: sheets.join(', ') });
    if (missing.length > 0)
      throw new AppError('FILE_MISSING_COLUMNS', { fields: missing.join(', ') });
    if (doubled.length > 0)
      throw new AppError('FILE_COLUMN_TWICE', { columns: doubled.join(', ') });

    await this.db.transaction(() => this.columns.remember(correctionsIn(options, table)));
    return this.rows.sift(table, options, (orders) =>
      this.intake.store(
        caller,
        orders.map(({ row, ...order }) => order),
      ),
    );
  }

  onApplicationShutdown() {
    return this.reader.destroy();
  }

  private async open(file: Buffer, options: ImportOptions) {
    const reading = await this.reader.run(file);
    if ('refusal' in reading) throw new AppError(reading.refusal.code, reading.refusal.details);
    const table = reading.tables.find(({ name }) => name === options.sheet) ?? reading.tables[0];
    if (!table) throw new AppError('FILE_HAS_NO_ORDERS');

    const told = new Map([
      ...(await this.db.transaction(() => this.columns.recall())),
      ...correctionsIn(options, table),
    ]);
    const fields = table.headers
      .map(headerKey)
      .map((key, index) => (told.has(key) ? told.get(key) : table.fields[index]) ?? null);
    return { table: { ...table, fields }, sheets: reading.tables.map(({ name }) => name) };
  }
}
