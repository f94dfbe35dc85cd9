import type { CashBag, CountedCash, RouteCash } from '@drumbun/shared/contracts/cash';
import { AppError } from '@drumbun/shared/errors/app-error';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import { Clock } from '../../../common/clock.ts';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { balanceOf, heldCashOf, sumOf } from '../../../domain/money/cash.calculator.ts';
import { CashRepository } from './cash.repository.ts';
import { CollectorsRepository } from './collectors.repository.ts';
import { ExpensesRepository } from './expenses.repository.ts';
import { onlyDriverFor } from './own-money.ts';

@Injectable()
export class HandoversService {
  constructor(
    private readonly cash: CashRepository,
    private readonly expenses: ExpensesRepository,
    private readonly collectors: CollectorsRepository,
    private readonly clock: Clock,
  ) {}

  async bags(caller: Caller): Promise<CashBag[]> {
    const movements = await this.cash.held({ driverId: onlyDriverFor(caller) });
    return Object.values(groupBy(movements, ({ bag }) => bag.routeId + bag.driverId))
      .map((own) => ({ ...found(own).bag, held: heldCashOf(own) }))
      .filter(({ held }) => held.length > 0)
      .sort((a, b) => a.routeNumber - b.routeNumber);
  }

  async ofRoute(caller: Caller, routeId: string): Promise<RouteCash> {
    const driverId = onlyDriverFor(caller);
    const route = await this.collectors.route(routeId, driverId);
    const seesCounts = !driverId || driverId === route.driverId;
    const counts = seesCounts ? await this.cash.handoversOf(routeId) : [];
    return {
      held: heldCashOf(await this.cash.held({ routeId, driverId })),
      expenses: await this.expenses.ofRoute(routeId, driverId),
      handovers: counts.map(({ id, at, countedByName, countedMinor, ...taken }) => ({
        ...balanceOf(taken),
        id,
        at,
        countedByName,
        counted: fromMinor(countedMinor),
        difference: fromMinor(countedMinor - taken.collectedMinor + taken.expensesMinor),
      })),
    };
  }

  /** Only what was counted leaves the driver. */
  async record(caller: Caller, routeId: string, counted: CountedCash = []): Promise<RouteCash> {
    await this.collectors.route(routeId);
    const at = this.clock.nowIso();
    for (const { currency, amount, expected } of counted) {
      const movements = await this.cash.takeIn(routeId, currency, at);
      const handover = { ...sumOf(movements, currency), routeId, countedMinor: toMinor(amount) };
      if (movements.length === 0 && (amount === 0 || (await this.isRepeated(handover)))) continue;
      if (expected !== undefined && expected !== balanceOf(handover).expected)
        throw new AppError('CASH_CHANGED');
      await this.cash.insertHandover({ ...handover, countedById: caller.userId, at });
    }
    return this.ofRoute(caller, routeId);
  }

  /** A count sent again after a lost reply is no surplus. */
  private async isRepeated(count: { routeId: string; currency: string; countedMinor: number }) {
    return (await this.cash.handoversOf(count.routeId)).some(
      ({ currency, countedMinor }) =>
        currency === count.currency && countedMinor === count.countedMinor,
    );
  }
}
