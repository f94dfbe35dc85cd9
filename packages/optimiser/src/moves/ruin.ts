import { NONE } from '../model/cargo.ts';
import type { Task } from '../model/tasks.ts';
import type { Search } from '../search/search.ts';
import { P } from '../tune.ts';

/** Takes out runs of consecutive stops around one spot on the map, with their partners. */
export function ruin(search: Search, centre: number): Task[] {
  const { model, plan, random, leaving } = search;
  const wanted = P.minRuin + random.below(Math.min(P.maxRuin, model.tasks.length * P.ruinShare));
  const longestRun = 1 + random.below(P.run);
  const nearest = model.neighbourhood.nearest[centre]!;

  const tasks: Task[] = [];
  for (let rank = -1; rank < nearest.length && tasks.length < wanted; rank++) {
    const stop = rank < 0 ? centre : nearest[rank]!;
    if (leaving[stop] || !plan.serves(stop)) continue;
    if (random.fraction() < P.skip) continue;
    const { nodes, size } = plan.routes[plan.vanOf[stop]!]!;
    const length = 1 + random.below(Math.min(longestRun, wanted - tasks.length));
    const from = Math.max(1, plan.positionOf[stop]! - random.below(length));
    for (let at = from; at < from + length && at < size - 1; at++) {
      const task = model.taskOf[nodes[at]!];
      if (!task || leaving[task.first]) continue;
      tasks.push(task);
      markLeaving(leaving, task);
    }
  }
  takeOut(search, tasks);
  return tasks;
}

/** Removes tasks from the routes that they were on at the last commit. */
export function takeOut({ model, plan, leaving, effort }: Search, tasks: Task[]): void {
  for (const task of tasks) markLeaving(leaving, task);
  for (const task of tasks) {
    if (!leaving[task.first]) continue;
    const route = plan.draft(plan.vanOf[task.first]!);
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
    effort.spend(model.constrained ? 4 * size : size);
  }
}

function markLeaving(leaving: Uint8Array, { first, second }: Task): void {
  leaving[first] = 1;
  if (second !== NONE) leaving[second] = 1;
}
