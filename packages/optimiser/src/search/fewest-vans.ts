import { takeOut } from '../moves/ruin.ts';
import { refit } from './refit.ts';
import type { Search } from './search.ts';

/** Empties the van with the fewest stops, again and again, while the others can take them. */
export function useFewestVans(search: Search, until: number): void {
  const { model, plan, stopLimit } = search;
  for (;;) {
    const used = plan.routes.filter((route) => route.isUsed);
    const [smallest] = used
      .filter((route) => !model.vans[route.van]!.keep?.length)
      .sort((one, other) => one.size - other.size);
    if (!smallest || used.length === 1) break;

    const { penalty } = plan;
    const complete = plan.snapshot();
    const tasks = model.tasks.filter((task) => plan.vanOf[task.first] === smallest.van);
    takeOut(search, tasks);
    plan.commit();
    for (const route of plan.routes) if (!route.isUsed) stopLimit[route.van] = 0;
    if (refit(search, tasks, penalty, until)) continue;
    plan.restore(complete);
    break;
  }
  stopLimit.fill(model.stopCount);
}
