import { insert } from '../insertion/insert.ts';
import { NONE } from '../model/cargo.ts';
import type { Task } from '../model/tasks.ts';
import type { Search } from './search.ts';

/** Lone stops fit into whatever room is left, so they go last. */
const freedomOf = ({ isTied, second }: Task) => (isTied ? 0 : second === NONE ? 2 : 1);

/** A first plan: every task at its cheapest place, in random order. */
export function construct(search: Search): void {
  const { model, plan, random, quota } = search;
  plan.restore(model.vans.map((van) => van.keep ?? []));
  const tasks = [...model.tasks];
  random.shuffle(tasks);
  tasks.sort((one, other) => freedomOf(one) - freedomOf(other));

  quota.closeAtLeastShare();
  const rest = tasks.filter((task) => !insert(search, task, Infinity));
  quota.reopen();
  for (const task of rest) insert(search, task, Infinity);
  plan.commit();
}
