import type { OrderPage, OrderQuery } from '@drumbun/shared/contracts/orders';
import { dayIn, spanOf } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { allKeyed, memoize } from 'es-toolkit';
import { Clock } from '../../../common/clock.ts';
import { searchFor, type Search } from '../../../domain/orders/search-terms.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { OrderLinksRepository } from './order-links.repository.ts';
import { OrderSearchRepository } from './order-search.repository.ts';
import { OrderTalliesRepository } from './order-tallies.repository.ts';
import { OrdersRepository } from './orders.repository.ts';

const PAGE_SIZE = 50;
const ABOVE_EVERY_NUMBER = 2 ** 31 - 1;

// Finding a zone's midnights takes a tenth of a page's time.
const spansIn = memoize((timeZone: string) =>
  memoize((day: string) => spanOf(timeZone, { from: day, to: day })),
);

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
    const today = this.today();
    const range = [cursor ? Number(cursor) : ABOVE_EVERY_NUMBER, PAGE_SIZE + 1] as const;
    const newestNumbers = async () => {
      if (q) return this.search.newestNumbers(searchFor(q), ...range);
      if (tab === 'financial') return this.links.newestPaidNumbers(await today, ...range);
      return this.repository.newestNumbers(tab, ...range);
    };

    const [span, numbers] = await Promise.all([today, newestNumbers()]);
    const { items, counts, financial } = await allKeyed({
      items: this.repository.findBy('number', numbers.slice(0, PAGE_SIZE)),
      counts: this.tallies.counts(),
      financial: this.links.countPayments(span),
    });
    return {
      items,
      counts: { ...counts, financial },
      nextCursor: numbers.length > PAGE_SIZE ? String(numbers[PAGE_SIZE - 1]) : null,
    };
  }

  async newestMatching(search: Search, limit: number) {
    const numbers = await this.search.newestNumbers(search, ABOVE_EVERY_NUMBER, limit);
    return this.repository.findBy('number', numbers);
  }

  private async today() {
    const { timeZone } = await this.company.get();
    return spansIn(timeZone)(dayIn(timeZone, this.clock.now()));
  }
}
