import type { Move } from '../moves/mixes.ts';
import type { Search } from './search.ts';

/** Temperatures, in mean legs. A hot search forgets the plan it began with; a warm one does not. */
export const HOT = 1;
export const WARM = 0.55;
const COLD = 0.12;

const STEPS_PER_MOVE = 20;

/**
 * Simulated annealing, cooling from `heat`, until that share of the effort is spent.
 * It leaves the best plan seen.
 */
export function anneal(search: Search, moves: Move[], heat: number, until: number): void {
  const { model, plan, random, effort, quota } = search;
  const from = effort.spent;
  const hottest = heat * plan.meanLeg;
  const cooling = Math.log(COLD / heat) / (until - from);
  const shortfall = quota.shortfall(plan);

  let price = plan.price;
  let bestPrice = price;
  let best = plan.snapshot();
  for (let spent = from; spent < until; spent = effort.spent) {
    const temperature = hottest * Math.exp(cooling * (spent - from));
    // Drawing the highest acceptable price first lets a move give up early.
    const limit = price - temperature * Math.log(random.fraction());
    effort.spend(STEPS_PER_MOVE);
    const move = random.pick(moves);
    const stop = random.pick(model.neighbourhood.landmarks);
    if (!move(search, stop, limit) || plan.price >= limit || quota.shortfall(plan) > shortfall) {
      plan.rollBack();
      continue;
    }
    plan.commit();
    price = plan.price;
    if (price < bestPrice) {
      bestPrice = price;
      best = plan.snapshot();
    }
  }
  plan.restore(best);
}
