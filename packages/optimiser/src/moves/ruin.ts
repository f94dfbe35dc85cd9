import { NONE } from '../model/cargo.ts';
import type { Task } from '../model/tasks.ts';
import type { Search } from '../search/search.ts';
import { markLeaving, takeOut } from './take-out.ts';

const LEAST_TASKS = 3;
/** How many more it may take: a share of all tasks, up to a count. */
const MORE_TASKS = { share: 0.45, oneVan: 22, fleet: 10 };
const LONGEST_RUN = 15;

/**
 * Takes out runs of consecutive stops, with their partners, around one stop or around both ends
 * of its job. In a fleet it takes one run from each van that passes there.
 */
export function ruin(search: Search, centre: number): Task[] {
  const { model, plan, random, leaving } = search;
  const isFleet = model.vans.length > 1;
  const spread = Math.min(
    isFleet ? MORE_TASKS.fleet : MORE_TASKS.oneVan,
    model.tasks.length * MORE_TASKS.share,
  );
  const wanted = LEAST_TASKS + random.below(spread);
  const longestRun = 1 + random.below(LONGEST_RUN);
  const partner = model.cargo.partnerOf(centre);
  const here = model.neighbourhood.nearest[centre]!;
  const there = partner !== NONE && random.below(2) ? model.neighbourhood.nearest[partner]! : here;

  const tasks: Task[] = [];
  for (let turn = -1; turn < 2 * here.length && tasks.length < wanted; turn++) {
    const stop = turn < 0 ? centre : ((turn & 1 ? here : there)[turn >> 1] ?? centre);
    const van = plan.vanOf[stop]!;
    if (leaving[stop] || (isFleet && plan.hasDraft(van)) || !plan.serves(stop)) continue;

    const { nodes, size } = plan.draft(van);
    const length = 1 + random.below(Math.min(longestRun, wanted - tasks.length));
    const from = Math.max(1, plan.positionOf[stop]! - random.below(length));
    for (let at = from; at < from + length && at < size - 1; at++) {
      const task = model.taskOf[nodes[at]!];
      if (!task || leaving[task.first]) continue;
      tasks.push(task);
      markLeaving(search, task);
    }
  }
  takeOut(search, tasks);
  return tasks;
}
