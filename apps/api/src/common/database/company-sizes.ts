import { counters } from '../../schema/counters.ts';
import { prepared, type Queries } from './prepared.ts';

const FRESH_MS = 60_000;

const counts = prepared((tx) => tx.select().from(counters).orderBy(counters.name));

/**
 * Roughly how many orders and routes each company has. A plan made for a small company may read
 * all of its rows, so it must never be run for a large one.
 */
export class CompanySizes {
  private readonly known = new Map<string, { size?: string; askedAt: number }>();

  of(companyId: string) {
    return this.known.get(companyId)?.size;
  }

  /** Asks again, about once a minute, in a transaction of that company. */
  async keepFresh(companyId: string, tx: Queries) {
    const askedAt = performance.now();
    const last = this.known.get(companyId);
    if (last && askedAt - last.askedAt < FRESH_MS) return;

    this.known.set(companyId, { ...last, askedAt });
    const sizes = (await counts(tx, {})).flatMap(({ name, value }) =>
      value < 100 ? [] : `${name} ${String(value).length}`,
    );
    this.known.set(companyId, { size: sizes.join() || 'small', askedAt });
  }
}
