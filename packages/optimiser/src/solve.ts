import { Model } from './model/model.ts';
import { validate } from './model/validate.ts';
import { report } from './plan/report.ts';
import type { Problem, Solution } from './problem.ts';
import { Random } from './random.ts';
import { stepsFor } from './search/allowance.ts';
import { construct } from './search/construct.ts';
import { Effort } from './search/effort.ts';
import { Search } from './search/search.ts';
import { planFewestVans } from './strategies/fewest-vans.ts';
import { planOneVan } from './strategies/one-van.ts';
import { planSharedWork } from './strategies/share-work.ts';

/** Plans every stop. `onProgress` hears the share of the work done, at most once a percent. */
export function solve(problem: Problem, onProgress?: (share: number) => void): Solution {
  const startedAt = performance.now();
  validate(problem);
  const model = new Model(problem);
  const allowance = { steps: stepsFor(model), startedAt, budgetMs: problem.budgetMs };
  const search = new Search(
    model,
    new Random(problem.seed ?? 0),
    new Effort(allowance, onProgress),
  );
  strategyFor(model)(search);
  return report(model, search.plan);
}

function strategyFor({ tasks, vans, sharesWork }: Model): (search: Search) => void {
  if (tasks.length === 0) return construct;
  if (vans.length === 1) return planOneVan;
  return sharesWork ? planSharedWork : planFewestVans;
}
