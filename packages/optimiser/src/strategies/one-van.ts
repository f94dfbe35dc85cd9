import { PAIR_MOVES, TOUR_FINISHING_MOVES, TOUR_MOVES } from '../moves/mixes.ts';
import { anneal, HOT, WARM } from '../search/anneal.ts';
import { construct } from '../search/construct.ts';
import type { Search } from '../search/search.ts';

const TRIALS = 5;
const EFFORT_PER_TRIAL = 0.09;

/** A route's outline sets early and seldom changes, so several are tried before one is refined. */
export function planOneVan(search: Search): void {
  const { model, plan } = search;
  const trials = Array.from({ length: TRIALS }, (_, trial) => {
    construct(search);
    anneal(search, model.isTour ? TOUR_MOVES : PAIR_MOVES, HOT, EFFORT_PER_TRIAL * (trial + 1));
    return { price: plan.price, snapshot: plan.snapshot() };
  });
  plan.restore(trials.reduce((best, trial) => (trial.price < best.price ? trial : best)).snapshot);
  anneal(search, model.isTour ? TOUR_FINISHING_MOVES : PAIR_MOVES, WARM, 1);
}
