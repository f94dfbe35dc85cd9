import { rebuild } from '../moves/rebuild.ts';
import { swapStretches } from '../moves/swap-stretches.ts';
import { P } from '../tune.ts';
import type { Search } from './search.ts';

/** Simulated annealing until that share of the effort is spent. It leaves the best plan seen. */
export function anneal(search: Search, until: number): void {
  const { model, plan, random, effort } = search;
  const from = effort.spent;
  const meanLeg =
    plan.routes.reduce((sum, route) => sum + (route.isUsed ? route.cost : 0), 0) /
    model.neighbourhood.landmarks.length;

  let price = plan.price;
  let bestPrice = price;
  let best = plan.snapshot();
  for (let spent = from; spent < until; spent = effort.spent) {
    const temperature =
      meanLeg * P.hot * Math.exp(Math.log(P.cold / P.hot) * ((spent - from) / (until - from)));
    // Drawing the highest acceptable price first lets a move give up early.
    const limit = price - temperature * Math.log(random.fraction());
    const centre = random.pick(model.neighbourhood.landmarks);
    const move = random.fraction() < P.swap ? swapStretches : rebuild;
    effort.spend(20);
    P.iterations++;
    if (!move(search, centre, limit) || plan.price >= limit) {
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
