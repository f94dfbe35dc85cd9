import { side as sides } from '@drumbun/shared/contracts/common';
import type { DebtAge, DebtFilter } from '@drumbun/shared/contracts/ledger';
import { dayIn, daysBetween } from '@drumbun/shared/rules/calendar';
import { sumsOf } from '@drumbun/shared/rules/ledger';
import { fromMinor } from '@drumbun/shared/rules/money';
import { Injectable } from '@nestjs/common';
import { pick, sumBy } from 'es-toolkit';
import { Clock } from '../../../common/clock.ts';
import { ageLimitsOn } from '../../../domain/money/debt-age.policy.ts';
import { payoutsOf } from '../../../domain/money/payout.calculator.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { PaymentsService } from '../../payments/services/payments.service.ts';
import { DebtsRepository } from './debts.repository.ts';
import { PAGE_SIZE, pageOf } from './pages.ts';

@Injectable()
export class DebtsService {
  constructor(
    private readonly repository: DebtsRepository,
    private readonly payments: PaymentsService,
    private readonly company: CompanyService,
    private readonly clock: Clock,
  ) {}

  async unpaid(query: DebtFilter & { cursor?: string }) {
    const { timeZone } = await this.company.get();
    const today = dayIn(timeZone, this.clock.now());
    const limits = ageLimitsOn(today, timeZone);
    const groups = await this.repository.unpaidByAge(limits);
    const countOf = (age: DebtAge) =>
      sumBy(groups, (group) => (group.age === age ? group.count : 0));
    const rows = await this.repository.unpaid(limits, query, PAGE_SIZE + 1);
    const { items, nextCursor } = pageOf(rows, (row) => row.orderId);

    return {
      nextCursor,
      counts: { week: countOf('week'), month: countOf('month'), older: countOf('older') },
      totals: sumsOf(groups.filter(({ age }) => !query.age || age === query.age)),
      items: items.map((order) => ({
        ...pick(order, ['orderId', 'awb', 'currency']),
        days: daysBetween(dayIn(timeZone, order.createdAt), today),
        debtors: sides.options.flatMap((side) => {
          const carriage = side === order.payer ? order.carriageMinor : 0;
          const amount = fromMinor(carriage + (side === 'recipient' ? order.codMinor : 0));
          return amount > 0 ? { ...pick(order[side], ['name', 'phone']), side, amount } : [];
        }),
      })),
    };
  }

  async payouts(cursor?: string) {
    const rows = await this.repository.ordersAwaitingPayout(cursor, PAGE_SIZE + 1);
    const { items, nextCursor } = pageOf(rows, (row) => row.orderId);
    const payments = await this.payments.ofOrders(items.map((order) => order.orderId));
    return {
      nextCursor,
      totals: sumsOf(await this.repository.payoutTotals()),
      items: items.flatMap(({ orderId, awb, sender }) =>
        payoutsOf(payments.filter((payment) => payment.orderId === orderId)).map((payout) => ({
          ...payout,
          orderId,
          awb,
          sender: pick(sender, ['name', 'phone']),
        })),
      ),
    };
  }
}
