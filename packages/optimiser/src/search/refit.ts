import { insert } from '../insertion/insert.ts';
import { NONE } from '../model/cargo.ts';
import type { Task } from '../model/tasks.ts';
import { ruin } from '../moves/ruin.ts';
import type { Search } from './search.ts';

/** The share of the effort that it will spend on one last task without coming nearer. */
const PATIENCE = 0.2;
const RUIN_BESIDE_HOMELESS_CHANCE = 0.3;
const STEPS_PER_MOVE = 100;

/**
 * Looks for room for the tasks that `evict` takes out, with nothing newly late or overloaded.
 * A task weighs more each time it is left out, so the awkward ones get in and easy ones wait.
 * If there is no room, the plan goes back to what it was.
 */
export function refit(search: Search, until: number, evict: () => Task[]): boolean {
  const { model, plan, random, effort, quota } = search;
  const complete = plan.snapshot();
  const ceiling = plan.penalty + model.prices.miss / 10;
  const shortfall = quota.shortfall(plan);
  const timesLeftOut = new Int32Array(model.stopCount).fill(1);
  const weigh = (tasks: Task[]) => tasks.reduce((sum, task) => sum + timesLeftOut[task.first]!, 0);

  let homeless = evict();
  plan.commit();
  let fewest = Infinity;
  let giveUpAt = until;
  while (homeless.length > 0 && effort.spent < giveUpAt) {
    const ruined = ruin(search, pickCentre(search, homeless));
    random.shuffle(ruined);
    random.shuffle(homeless);
    const tasks = homeless.concat(ruined);
    if (random.below(2)) random.shuffle(tasks);

    const weight = weigh(homeless);
    const leftOut: Task[] = [];
    const isNoWorse = () => leftOut.length < homeless.length || weigh(leftOut) <= weight;
    for (const task of tasks) {
      if (insert(search, task, ceiling - plan.penalty)) continue;
      leftOut.push(task);
      if (!isNoWorse()) break;
    }
    if (isNoWorse() && plan.penalty < ceiling && quota.shortfall(plan) <= shortfall) {
      plan.commit();
      homeless = leftOut;
    } else {
      plan.rollBack();
    }

    for (const task of homeless) timesLeftOut[task.first]!++;
    effort.spend(STEPS_PER_MOVE);
    if (homeless.length < fewest) {
      fewest = homeless.length;
      giveUpAt = Math.min(until, effort.spent + PATIENCE / fewest);
    }
  }

  if (homeless.length > 0) plan.restore(complete);
  return homeless.length === 0;
}

function pickCentre({ model, random }: Search, homeless: Task[]): number {
  if (random.fraction() >= RUIN_BESIDE_HOMELESS_CHANCE)
    return random.pick(model.neighbourhood.landmarks);
  const { first, second } = random.pick(homeless);
  return second === NONE || random.below(2) ? first : second;
}
