import { insert } from './insertion/insert.ts';
import { Model } from './model/model.ts';
import { validate } from './model/validate.ts';
import { report } from './plan/report.ts';
import type { Problem, Solution } from './problem.ts';
import { Random } from './random.ts';
import { anneal } from './search/anneal.ts';
import { Effort } from './search/effort.ts';
import { useFewestVans } from './search/fewest-vans.ts';
import { Search } from './search/search.ts';
import { P } from './tune.ts';

/** Plans every stop. `onProgress` hears the share of the work done, at most once a percent. */
export function solve(problem: Problem, onProgress?: (share: number) => void): Solution {
  const startedAt = performance.now();
  validate(problem);
  const model = new Model(problem);
  const steps = Math.min(2e9, P.effort * (model.constrained ? 6000 : 800) * model.stopCount ** 2);
  const effort = new Effort({ steps, startedAt, budgetMs: problem.budgetMs }, onProgress);
  const search = new Search(model, new Random(problem.seed ?? 0), effort);

  const tasks = [...model.tasks];
  search.random.shuffle(tasks);
  for (const task of tasks) insert(search, task, Infinity);
  search.plan.commit();

  if (tasks.length > 0) {
    if (model.vans.length > 1) {
      anneal(search, P.warm);
      useFewestVans(search, P.fleet);
    }
    anneal(search, 1);
  }
  return report(model, search.plan);
}
