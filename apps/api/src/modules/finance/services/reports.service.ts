import type { Period } from '@drumbun/shared/contracts/period';
import { AppError } from '@drumbun/shared/errors/app-error';
import { spanOf } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Database } from '../../../common/database/database.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { AuditRepository } from '../../audit/services/audit.repository.ts';
import { DocumentsService, type Letterhead } from '../../documents/services/documents.service.ts';
import { column } from '../../documents/table.ts';
import { MAX_SHEET_ROWS, workbookFile } from '../../documents/workbook.ts';
import { ledgerSheets } from '../reports/ledger-sheets.ts';
import { printReceipt } from '../reports/receipt.ts';
import { printReport } from '../reports/report.ts';
import { statsTables } from '../reports/stats-tables.ts';
import { WORDS } from '../reports/words.ts';
import { ExportRowsRepository } from './export-rows.repository.ts';
import { LedgerService } from './ledger.service.ts';
import { StatsService } from './stats.service.ts';

@Injectable()
export class ReportsService {
  constructor(
    private readonly stats: StatsService,
    private readonly ledger: LedgerService,
    private readonly rows: ExportRowsRepository,
    private readonly documents: DocumentsService,
    private readonly audit: AuditRepository,
    private readonly db: Database,
  ) {}

  /** From one snapshot, so that the rows add up to the totals even while payments arrive. */
  async export(caller: Caller, { format, ...period }: Period & { format: 'xlsx' | 'pdf' }) {
    await this.audit.record(caller, 'report_exported');
    return this.db.snapshot(async () => {
      const letterhead = await this.documents.letterheadFor(caller);
      if (format === 'xlsx') return this.workbook(letterhead, period);
      return printReport(letterhead, await this.stats.get(period));
    });
  }

  async receipt(caller: Caller, paymentId: string) {
    const entry = await this.ledger.get(caller, paymentId);
    return printReceipt(await this.documents.letterheadFor(caller), entry);
  }

  private async workbook({ company, language }: Letterhead, { from, to }: Period) {
    const span = spanOf(company.timeZone, { from, to });
    if (await this.rows.hasSheetLongerThan(MAX_SHEET_ROWS, span))
      throw new AppError('EXPORT_TOO_LARGE');

    const words = WORDS[language];
    const { summary, ...tables } = statsTables(await this.stats.get({ from, to }), words);
    const dates = [column('day', words.from, () => from), column('day', words.to, () => to)];
    const sheets = [
      { ...summary, columns: [...dates, ...summary.columns] },
      ...Object.values(tables),
      ...ledgerSheets(this.rows, span, words),
    ];
    return workbookFile(`drumbun-${from}-${to}`, sheets, company.timeZone);
  }
}
