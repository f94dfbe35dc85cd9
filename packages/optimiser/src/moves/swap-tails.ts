import type { Task } from '../model/tasks.ts';
import type { Route } from '../plan/route.ts';
import type { Search } from '../search/search.ts';
import { recreate } from './recreate.ts';
import { takeOut } from './take-out.ts';

const MOST_SPLIT_PAIRS = 10;

/** A route, and the position at which its tail begins. */
interface Cut {
  route: Route;
  at: number;
}

/**
 * 2-opt*: where two vans pass near each other, each takes over the rest of the other's route.
 * Pairs that this splits are taken out and put back.
 */
export function swapTails(search: Search, stop: number, limit: number): boolean {
  const { model, plan, random, quota } = search;
  const other = model.neighbourhood.pickClose(stop, random);
  if (plan.vanOf[other] === plan.vanOf[stop]) return false;

  const one = { route: plan.routes[plan.vanOf[stop]!]!, at: plan.positionOf[stop]! + 1 };
  const two = { route: plan.routes[plan.vanOf[other]!]!, at: plan.positionOf[other]! };
  if (model.constrained && (leavesTooLate(one, two) || leavesTooLate(two, one))) return false;

  const split: Task[] = [];
  if (!graft(search, one, two, split) || !graft(search, two, one, split)) return false;
  takeOut(search, split);
  const fits = plan.drafted.every(
    (van) => quota.isOpen(plan.routes[van]!) && quota.hasRoom(plan.routes[van]!, 0),
  );
  return fits && recreate(search, split, limit);
}

function leavesTooLate(head: Cut, tail: Cut): boolean {
  return head.route.schedule.departure[head.at - 1]! > tail.route.schedule.latestArrival[tail.at]!;
}

function graft(search: Search, head: Cut, tail: Cut, split: Task[]): boolean {
  const { model, plan } = search;
  const draft = plan.draft(head.route.van);
  draft.size = head.at;
  search.effort.spend(tail.route.size);
  for (let at = tail.at; at < tail.route.size - 1; at++) {
    const stop = (draft.nodes[draft.size++] = tail.route.nodes[at]!);
    const task = model.taskOf[stop];
    if (!task || task.isTied) return false;
    if (plan.positionOf[task.first]! < tail.at) split.push(task);
    if (split.length > MOST_SPLIT_PAIRS) return false;
  }
  draft.nodes[draft.size++] = draft.endNode;
  return true;
}
