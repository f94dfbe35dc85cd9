import type { OrderPage, OrderQuery } from '@drumbun/shared/contracts/orders';
import { dayIn, spanOf } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { searchFor, type Search } from '../../../domain/orders/search-terms.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { OrderLinksRepository } from './order-links.repository.ts';
import { OrderSearchRepository } from './order-search.repository.ts';
import { OrderTalliesRepository } from './order-tallies.repository.ts';
import { OrdersRepository } from './orders.repository.ts';

const PAGE_SIZE = 50;
const ABOVE_EVERY_NUMBER = 2 ** 31 - 1;

/** Lists and searches orders, newest first. */
@Injectable()
export class OrderListService {
  constructor(
    private readonly repository: OrdersRepository,
    private readonly search: OrderSearchRepository,
    private readonly tallies: OrderTalliesRepository,
    private readonly links: OrderLinksRepository,
    private readonly company: CompanyService,
    private readonly clock: Clock,
  ) {}

  async page({ tab, q, cursor }: OrderQuery): Promise<OrderPage> {
    const today = await this.today();
    const range = [cursor ? Number(cursor) : ABOVE_EVERY_NUMBER, PAGE_SIZE + 1] as const;
    const newestNumbers = () => {
      if (q) return this.search.newestNumbers(searchFor(q), ...range);
      if (tab === 'financial') return this.links.newestPaidNumbers(today, ...range);
      return this.repository.newestNumbers(tab, ...range);
    };

    const numbers = await newestNumbers();
    return {
      items: await this.repository.findBy('number', numbers.slice(0, PAGE_SIZE)),
      counts: {
        ...(await this.tallies.counts()),
        financial: await this.links.countPayments(today),
      },
      nextCursor: numbers.length > PAGE_SIZE ? String(numbers[PAGE_SIZE - 1]) : null,
    };
  }

  async newestMatching(search: Search, limit: number) {
    const numbers = await this.search.newestNumbers(search, ABOVE_EVERY_NUMBER, limit);
    return this.repository.findBy('number', numbers);
  }

  private async today() {
    const { timeZone } = await this.company.get();
    const today = dayIn(timeZone, this.clock.now());
    return spanOf(timeZone, { from: today, to: today });
  }
}
