import { insert } from '../insertion/insert.ts';
import type { Search } from './search.ts';

/** A first plan: every task at its cheapest place, in random order. */
export function construct(search: Search): void {
  const { model, plan, random, quota } = search;
  plan.restore(model.vans.map((van) => van.keep ?? []));
  const tasks = [...model.tasks];
  random.shuffle(tasks);

  quota.closeAtLeastShare();
  const rest = tasks.filter((task) => !insert(search, task, Infinity));
  quota.reopen();
  for (const task of rest) insert(search, task, Infinity);
  plan.commit();
}
