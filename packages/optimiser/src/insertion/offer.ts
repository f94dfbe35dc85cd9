import { NONE } from '../model/cargo.ts';
import type { Random } from '../random.ts';
import { P } from '../tune.ts';

/** The cheapest place found so far for one task. */
export class Offer {
  price = Infinity;
  van = NONE;
  firstGap = 0;
  secondGap = 0;

  constructor(private readonly random: Random) {}

  /** Starts afresh, taking only what is cheaper than `ceiling`. */
  open(ceiling: number): void {
    this.price = ceiling;
    this.van = NONE;
  }

  /** Now and then a cheaper place is overlooked, so that a ruin is not always rebuilt alike. */
  lower(price: number, van: number, firstGap: number, secondGap: number): void {
    if (this.price < Infinity && this.random.fraction() < P.blink) return;
    this.price = price;
    this.van = van;
    this.firstGap = firstGap;
    this.secondGap = secondGap;
  }
}
