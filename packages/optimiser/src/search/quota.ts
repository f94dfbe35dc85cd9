import type { Model } from '../model/model.ts';
import type { Plan } from '../plan/plan.ts';
import type { Route } from '../plan/route.ts';

const LEAST_OF_EVEN_SHARE = 0.7;
const MOST_OF_EVEN_SHARE = 1.4;

/**
 * How many stops each van may have. Shared work needs this beside a limit on hours, which
 * spreads nothing when one far or late stop sets it.
 */
export class Quota {
  private readonly least: number;
  private readonly most: number;
  private readonly maxStops: number[];
  private readonly closesAt: Int32Array;

  constructor({ stopCount, vans, sharesWork }: Model) {
    const evenShare = stopCount / vans.length;
    this.least = sharesWork ? Math.max(1, Math.floor(LEAST_OF_EVEN_SHARE * evenShare)) : 0;
    this.maxStops = vans.map(({ maxStops = stopCount }) => maxStops);
    const most = Math.ceil(MOST_OF_EVEN_SHARE * evenShare);
    // What one van may not take, the others must.
    this.most = sharesWork && Math.min(...this.maxStops) > most ? most : stopCount;
    this.closesAt = new Int32Array(vans.length);
  }

  isOpen({ size, van }: Route): boolean {
    return size - 2 < this.closesAt[van]!;
  }

  /** Unlike a van's share, its `maxStops` is never passed. */
  hasRoom({ size, van }: Route, newStops: number): boolean {
    return size - 2 + newStops <= this.maxStops[van]!;
  }

  /** How many stops the vans lack of their least share. No move may raise it. */
  shortfall({ routes }: Plan): number {
    if (this.least === 0) return 0;
    return routes.reduce((sum, { size }) => sum + Math.max(0, this.least - (size - 2)), 0);
  }

  close(van: number): void {
    this.closesAt[van] = 0;
  }

  closeAtLeastShare(): void {
    this.closesAt.fill(this.least);
  }

  reopen(): void {
    this.closesAt.fill(this.most);
  }
}
