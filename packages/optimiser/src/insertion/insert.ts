import { NONE } from '../model/cargo.ts';
import type { Task } from '../model/tasks.ts';
import type { Search } from '../search/search.ts';
import { offerConstrainedPair } from './constrained-pair.ts';
import { offerFreePair } from './free-pair.ts';
import { offerLoneStop } from './lone-stop.ts';

/** Puts a task where it adds least to the plan's price, unless that is `ceiling` or more. */
export function insert(search: Search, task: Task, ceiling: number): boolean {
  const { model, plan, offer } = search;
  offer.open(ceiling);
  for (const route of plan.routes) {
    if (route.size - 2 >= search.stopLimit[route.van]!) continue;
    if (task.second === NONE) offerLoneStop(search, route, task.first);
    else if (model.constrained) offerConstrainedPair(search, route, task);
    else offerFreePair(search, route, task);
  }
  if (offer.van === NONE) return false;

  const isMeasured = plan.hasDraft(offer.van);
  const route = plan.draft(offer.van);
  if (task.second !== NONE) route.insert(task.second, offer.secondGap);
  route.insert(task.first, offer.firstGap);
  if (isMeasured) route.review();
  else route.measure();
  search.effort.spend(20 + (model.constrained ? 4 * route.size : 0));
  return true;
}
