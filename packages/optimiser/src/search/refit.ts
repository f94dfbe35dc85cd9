import { insert } from '../insertion/insert.ts';
import type { Task } from '../model/tasks.ts';
import { ruin } from '../moves/ruin.ts';
import { P } from '../tune.ts';
import type { Search } from './search.ts';

/**
 * Looks for room for tasks that were taken out, without a higher penalty than the plan had.
 * A task weighs more each time it is left out, so the awkward ones get in and easy ones wait.
 * When it fails, tasks are missing from the plan, and the caller must restore it.
 */
export function refit(search: Search, homeless: Task[], penalty: number, until: number): boolean {
  const { model, plan, random, effort } = search;
  const timesLeftOut = new Int32Array(model.stopCount).fill(1);
  const weigh = (tasks: Task[]) => tasks.reduce((sum, task) => sum + timesLeftOut[task.first]!, 0);
  const ceiling = penalty + model.prices.miss / 2;

  while (homeless.length > 0 && effort.spent < until) {
    const centre =
      random.fraction() < P.focus
        ? random.pick(homeless).first
        : random.pick(model.neighbourhood.landmarks);
    const ruined = ruin(search, centre);
    random.shuffle(ruined);
    random.shuffle(homeless);
    const tasks = homeless.concat(ruined);
    if (random.fraction() < P.mix) random.shuffle(tasks);
    if (random.fraction() < P.heavy)
      tasks.sort((a, b) => timesLeftOut[b.first]! - timesLeftOut[a.first]!);
    const weight = weigh(homeless);
    const leftOut: Task[] = [];
    const isBetter = () => leftOut.length < homeless.length || weigh(leftOut) < weight + P.tie;
    for (const task of tasks) {
      if (insert(search, task, ceiling - plan.penalty)) continue;
      leftOut.push(task);
      if (!isBetter()) break;
    }

    if (isBetter() && plan.penalty < ceiling) {
      plan.commit();
      homeless = leftOut;
    } else plan.rollBack();
    for (const task of homeless) timesLeftOut[task.first]!++;
    effort.spend(100);
  }
  return homeless.length === 0;
}
