import type { ExpenseFilter, LedgerEntry, LedgerFilter } from '@drumbun/shared/contracts/ledger';
import { spanOf } from '@drumbun/shared/rules/calendar';
import { fromMinor } from '@drumbun/shared/rules/money';
import { Injectable } from '@nestjs/common';
import { keyBy } from 'es-toolkit';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { onlyDriverFor } from '../../payments/services/own-money.ts';
import { PaymentsService } from '../../payments/services/payments.service.ts';
import { LedgerRepository } from './ledger.repository.ts';
import { PAGE_SIZE, pageOf } from './pages.ts';

const ALL_TIME = { from: '1999-01-01', to: '2100-12-31' };

@Injectable()
export class LedgerService {
  constructor(
    private readonly repository: LedgerRepository,
    private readonly payments: PaymentsService,
    private readonly company: CompanyService,
  ) {}

  async list(caller: Caller, query: LedgerFilter & { cursor?: string }) {
    const filter = { ...query, driverId: onlyDriverFor(caller) ?? query.driverId };
    const span = await this.spanFor(query);
    const page = pageOf(await this.repository.ids(filter, span, PAGE_SIZE + 1), (id) => id);
    return { ...page, items: await this.entries(page.items) };
  }

  async get(caller: Caller, id: string): Promise<LedgerEntry> {
    const ownId = onlyDriverFor(caller);
    return found((await this.entries([id])).filter(({ driverId }) => !ownId || driverId === ownId));
  }

  async expenses(query: ExpenseFilter & { cursor?: string }) {
    // Every expense comes out of a driver's bag.
    if (query.driverId === 'office') return { items: [], nextCursor: null };
    const rows = await this.repository.expenses(query, await this.spanFor(query), PAGE_SIZE + 1);
    return pageOf(
      rows.map(({ amountMinor, ...expense }) => ({ ...expense, amount: fromMinor(amountMinor) })),
      ({ id }) => id,
    );
  }

  private async spanFor(days: Pick<LedgerFilter, 'from' | 'to'>) {
    const { timeZone } = await this.company.get();
    return spanOf(timeZone, { ...ALL_TIME, ...days });
  }

  private async entries(ids: string[]): Promise<LedgerEntry[]> {
    const payments = keyBy(await this.payments.withIds(ids), ({ id }) => id);
    const subjects = keyBy(await this.repository.subjectsOf(ids), ({ id }) => id);
    return ids.flatMap((id) =>
      payments[id] && subjects[id] ? { ...payments[id], ...subjects[id] } : [],
    );
  }
}
