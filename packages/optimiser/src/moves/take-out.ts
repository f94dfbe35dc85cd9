import { NONE } from '../model/cargo.ts';
import type { Task } from '../model/tasks.ts';
import type { Search } from '../search/search.ts';

/** Removes tasks from the plan, and leaves every draft measured. */
export function takeOut(search: Search, tasks: Task[]): void {
  const { plan, leaving } = search;
  for (const task of tasks) {
    markLeaving(search, task);
    plan.draft(plan.vanOf[task.first]!);
  }
  for (const van of plan.drafted) {
    const route = plan.routes[van]!;
    const { nodes, size } = route;
    let kept = 1;
    for (let at = 1; at < size; at++) {
      const node = nodes[at]!;
      nodes[kept] = node;
      kept += 1 - leaving[node]!;
      leaving[node] = 0;
    }
    route.size = kept;
    route.measure();
    search.spendOn(route);
  }
}

export function markLeaving({ leaving }: Search, { first, second }: Task): void {
  leaving[first] = 1;
  if (second !== NONE) leaving[second] = 1;
}
