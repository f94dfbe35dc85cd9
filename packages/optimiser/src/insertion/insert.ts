import { NONE } from '../model/cargo.ts';
import type { Task } from '../model/tasks.ts';
import type { Route } from '../plan/route.ts';
import type { Search } from '../search/search.ts';
import { offerConstrainedPair } from './constrained-pair.ts';
import { offerFreePair } from './free-pair.ts';
import { offerLoneStop } from './lone-stop.ts';

/**
 * Puts a task where it adds least to the plan's price, unless that is `ceiling` or more.
 * A task sent `astray` is kept off its last van, or out of a part of every route.
 */
export function insert(search: Search, task: Task, ceiling: number, astray = false): boolean {
  const { model, plan, offer, random } = search;
  const changesVan = astray && model.vans.length > 1 && random.below(2) === 0;
  offer.open(ceiling, astray && !changesVan);
  // The van that had the task usually sets a low price, which cuts short the look at the others.
  const lastVan = plan.vanOf[task.first]!;
  if (!changesVan) offerOn(search, plan.routes[lastVan]!, task);
  for (const van of model.largestVansFirst) {
    if (van !== lastVan) offerOn(search, plan.routes[van]!, task);
  }
  if (offer.van === NONE) return false;

  const isMeasured = plan.hasDraft(offer.van);
  const route = plan.draft(offer.van);
  if (task.second !== NONE) route.insert(task.second, offer.secondGap);
  route.insert(task.first, offer.firstGap);
  if (isMeasured) route.review();
  else route.measure();
  search.spendOn(route);
  return true;
}

function offerOn(search: Search, route: Route, task: Task): void {
  if (!search.quota.hasRoom(route, task.second === NONE ? 1 : 2)) return;
  if (!search.quota.isOpen(route) && !task.isTied) return;
  if (!route.isUsed && search.offer.price <= search.model.prices.van) return;
  if (task.second === NONE) offerLoneStop(search, route, task.first);
  else if (search.model.constrained) offerConstrainedPair(search, route, task);
  else offerFreePair(search, route, task);
}
