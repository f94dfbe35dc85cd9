import type { Expense, NewExpense } from '@drumbun/shared/contracts/expenses';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { CollectorsRepository } from './collectors.repository.ts';
import { ExpensesRepository } from './expenses.repository.ts';
import { onlyDriverFor } from './own-money.ts';

@Injectable()
export class ExpensesService {
  constructor(
    private readonly repository: ExpensesRepository,
    private readonly collectors: CollectorsRepository,
    private readonly clock: Clock,
  ) {}

  /** One that the office logs comes out of the bag of the route's driver. */
  async record(caller: Caller, expense: NewExpense): Promise<Expense> {
    const ownId = onlyDriverFor(caller);
    const route = await this.collectors.route(expense.routeId, ownId);
    const driverId = ownId ?? route.driverId;
    if (!driverId) throw new AppError('EXPENSE_NEEDS_DRIVER');
    await this.repository.insertOnce({ ...expense, driverId });
    return this.repository.get(expense.id, ownId);
  }

  async remove(caller: Caller, id: string) {
    await this.repository.get(id, onlyDriverFor(caller));
    if (!(await this.repository.strikeOut(id, this.clock.nowIso())))
      throw new AppError('EXPENSE_HANDED_OVER');
  }
}
