import type { Period } from '@drumbun/shared/contracts/period';
import type { Collector, Stats, Takings } from '@drumbun/shared/contracts/stats';
import { dayIn, momentAt, spanOf, type Span } from '@drumbun/shared/rules/calendar';
import { pctOn } from '@drumbun/shared/rules/commission';
import { sumsOf } from '@drumbun/shared/rules/ledger';
import { fromMinor } from '@drumbun/shared/rules/money';
import { Injectable } from '@nestjs/common';
import { allKeyed, groupBy, sortBy, uniq } from 'es-toolkit';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import type { Caller } from '../../../common/http/caller.ts';
import {
  methodTotalsOf,
  moneyTotalsOf,
  partOf,
  type Books,
} from '../../../domain/money/totals.calculator.ts';
import { workOf } from '../../../domain/money/work.calculator.ts';
import { CommissionService } from '../../commission/services/commission.service.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { UsersService } from '../../users/services/users.service.ts';
import { TotalsRepository } from './totals.repository.ts';
import { WorkRepository } from './work.repository.ts';

@Injectable()
export class StatsService {
  constructor(
    private readonly totals: TotalsRepository,
    private readonly work: WorkRepository,
    private readonly commission: CommissionService,
    private readonly company: CompanyService,
    private readonly users: UsersService,
    private readonly clock: Clock,
    private readonly db: Database,
  ) {}

  async takings(period: Period): Promise<Takings> {
    const { timeZone } = await this.company.get();
    const takings = await this.totals.takings(spanOf(timeZone, period));
    return {
      totals: sumsOf(takings),
      collectors: (await this.collectorsAmong(takings)).map((collector) => ({
        ...collector,
        methods: methodTotalsOf(takings.filter(belongsTo(collector))),
      })),
    };
  }

  async earningsOf({ userId }: Caller, period: Period) {
    const { timeZone } = await this.company.get();
    const today = dayIn(timeZone, this.clock.now());
    return {
      money: moneyTotalsOf(await this.books(spanOf(timeZone, period), timeZone, userId)),
      commissionPct: pctOn(await this.commission.rates(), userId, today),
    };
  }

  /** From one snapshot, so that the breakdowns agree even while payments arrive. */
  get(period: Period): Promise<Stats> {
    return this.db.snapshot(() => this.gather(period));
  }

  private async gather({ from, to }: Period): Promise<Stats> {
    const { timeZone } = await this.company.get();
    const span = spanOf(timeZone, { from, to });
    const [{ routes, collected }, days, books] = await Promise.all([
      this.db.alongside(() =>
        allKeyed({
          routes: this.work.routes(span).execute(),
          collected: this.totals.byRoute(span).then((rows) => groupBy(rows, (row) => row.routeId)),
        }),
      ),
      this.totals.byDay(span, timeZone),
      this.books(span, timeZone),
    ]);
    const collectors = await this.collectorsAmong([...Object.values(books).flat(), ...routes]);
    const names = new Map(collectors.map(({ driverId, driverName }) => [driverId, driverName]));

    return {
      from,
      to,
      totals: moneyTotalsOf(books),
      work: workOf(routes.map((route) => route.counts)),
      methods: methodTotalsOf(books.takings),
      days: sortBy(days, ['day', 'currency']).map(({ amountMinor, ...day }) => ({
        ...day,
        amount: fromMinor(amountMinor),
      })),
      drivers: collectors.map((collector) => {
        const driven = routes.filter(belongsTo(collector));
        return {
          ...collector,
          ...workOf(driven.map((route) => route.counts)),
          routes: driven.length,
          money: moneyTotalsOf(partOf(books, belongsTo(collector))),
        };
      }),
      routes: routes.map(({ counts, ...route }) => ({
        ...route,
        ...workOf([counts]),
        driverName: names.get(route.driverId) ?? null,
        collected: sumsOf(collected[route.id] ?? []),
      })),
    };
  }

  private async books(span: Span, timeZone: string, driverId?: string): Promise<Books> {
    const rates = await this.commission.rates();
    const changeDays = uniq(rates.map((rate) => rate.since)).sort();
    const changes = changeDays.map((day) => momentAt(timeZone, day));
    const bases = await this.totals.commissionBases(span, changes, driverId);
    return {
      takings: await this.totals.takings(span, driverId),
      expenses: await this.totals.expenses(span, driverId),
      earnings: bases.map(({ changesBefore, ...base }) => {
        const since = changeDays[changesBefore - 1];
        return { ...base, pct: since ? pctOn(rates, base.driverId, since) : 0 };
      }),
    };
  }

  /** By name, with the office last. */
  private async collectorsAmong(rows: Pick<Collector, 'driverId'>[]): Promise<Collector[]> {
    const present = new Set(rows.map((row) => row.driverId));
    const people = await this.users.list();
    return [
      ...people.map(({ id, name }) => ({ driverId: id, driverName: name })),
      { driverId: null, driverName: null },
    ].filter(({ driverId }) => present.has(driverId));
  }
}

const belongsTo = (collector: Collector) => (row: Pick<Collector, 'driverId'>) =>
  row.driverId === collector.driverId;
