import { NONE } from '../model/cargo.ts';
import type { Route } from '../plan/route.ts';
import type { Random } from '../random.ts';

/** The cheapest place found so far for one task. */
export class Offer {
  price = Infinity;
  van = NONE;
  firstGap = 0;
  secondGap = 0;
  /** The shares of every route, at its head and its tail, where the task may not go. */
  private closedHead = 0;
  private closedTail = 0;

  constructor(private readonly random: Random) {}

  /** Starts afresh, taking only what is cheaper than `ceiling`, in all gaps or a random part. */
  open(ceiling: number, narrowed: boolean): void {
    this.price = ceiling;
    this.van = NONE;
    const closed = narrowed ? 2 * this.random.fraction() - 1 : 0;
    this.closedHead = closed > 0 ? closed : 0;
    this.closedTail = closed < 0 ? -closed : 0;
  }

  firstOpenGap({ size }: Route): number {
    return (this.closedHead * (size - 1)) | 0;
  }

  lastOpenGap({ size }: Route): number {
    return size - 2 - ((this.closedTail * (size - 1)) | 0);
  }

  lower(price: number, van: number, firstGap: number, secondGap: number): void {
    this.price = price;
    this.van = van;
    this.firstGap = firstGap;
    this.secondGap = secondGap;
  }
}
