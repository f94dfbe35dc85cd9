import { insert } from '../insertion/insert.ts';
import type { Search } from '../search/search.ts';
import { ruin } from './ruin.ts';

/** Ruins and recreates. It gives up as soon as the plan's price cannot stay under `limit`. */
export function rebuild(search: Search, centre: number, limit: number): boolean {
  const tasks = ruin(search, centre);
  search.random.shuffle(tasks);
  for (const task of tasks) {
    if (!insert(search, task, limit - search.plan.price)) return false;
  }
  return true;
}
