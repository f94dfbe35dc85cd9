import { insert } from '../insertion/insert.ts';
import type { Task } from '../model/tasks.ts';
import type { Search } from '../search/search.ts';

const HARDEST_FIRST_CHANCE = 0.8;
const ASTRAY_CHANCE = 0.7;
const WEIGHT_OF_LAST_TRY = 0.05;

/** Puts tasks back one by one, and gives up once the plan's price cannot stay under `limit`. */
export function recreate(search: Search, tasks: Task[], limit: number): boolean {
  const { plan, random, failureRate } = search;
  random.shuffle(tasks);
  if (random.fraction() < HARDEST_FIRST_CHANCE) sortHardestFirst(tasks, failureRate);

  // Some plans are good only as a whole: no task would go there first, so one is made to.
  let astray = random.fraction() < ASTRAY_CHANCE;
  for (const task of tasks) {
    const placed = insert(search, task, limit - plan.price, astray);
    const surprise = (placed ? 0 : 1) - failureRate[task.first]!;
    if (!astray) failureRate[task.first]! += surprise * WEIGHT_OF_LAST_TRY;
    if (!placed) return false;
    astray = false;
  }
  return true;
}

/** An insertion sort: on so few items, `Array.sort` takes as long as placing them. */
function sortHardestFirst(tasks: Task[], failureRate: Float64Array): void {
  for (let next = 1; next < tasks.length; next++) {
    const task = tasks[next]!;
    let at = next;
    for (; at > 0 && failureRate[tasks[at - 1]!.first]! < failureRate[task.first]!; at--) {
      tasks[at] = tasks[at - 1]!;
    }
    tasks[at] = task;
  }
}
