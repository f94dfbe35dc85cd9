import { FLEET_MOVES } from '../moves/mixes.ts';
import { takeOut } from '../moves/take-out.ts';
import { anneal, HOT } from '../search/anneal.ts';
import { construct } from '../search/construct.ts';
import { refit } from '../search/refit.ts';
import type { Search } from '../search/search.ts';
import { SQUEEZED_BY, TIDIED_BY } from './fleet-phases.ts';

export function planFewestVans(search: Search): void {
  construct(search);
  anneal(search, FLEET_MOVES, HOT, TIDIED_BY);
  while (emptySmallestRoute(search));
  search.quota.reopen();
  anneal(search, FLEET_MOVES, HOT, 1);
}

function emptySmallestRoute(search: Search): boolean {
  const { model, plan, quota } = search;
  const used = plan.routes.filter((route) => route.isUsed);
  const [smallest] = used
    .filter((route) => !model.vans[route.van]!.keep?.length)
    .sort((one, other) => one.size - other.size);
  if (!smallest || used.length === 1) return false;

  return refit(search, SQUEEZED_BY, () => {
    const tasks = model.tasks.filter((task) => plan.vanOf[task.first] === smallest.van);
    takeOut(search, tasks);
    for (const route of plan.routes) if (!route.isUsed) quota.close(route.van);
    return tasks;
  });
}
