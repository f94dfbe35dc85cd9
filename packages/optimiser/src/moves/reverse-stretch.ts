import type { Task } from '../model/tasks.ts';
import type { Search } from '../search/search.ts';
import { recreate } from './recreate.ts';
import { takeOut } from './take-out.ts';

const MOST_UPENDED_PAIRS = 15;

/**
 * 2-opt: joins a stop to a neighbour by driving the stretch between them backwards. Pairs that
 * this turns round are taken out and put back.
 */
export function reverseStretch(search: Search, stop: number, limit: number): boolean {
  const { model, plan, random } = search;
  const { cost, size: stride } = model.travel;
  const { vanOf, positionOf } = plan;
  const { nodes, legs, van } = plan.routes[vanOf[stop]!]!;
  const other = model.neighbourhood.pickClose(stop, random);
  if (other === stop || vanOf[other] !== van) return false;

  const side = random.below(2);
  const from = Math.min(positionOf[stop]!, positionOf[other]!) + side;
  const to = Math.max(positionOf[stop]!, positionOf[other]!) + side - 1;
  const joins =
    cost[nodes[from - 1]! * stride + nodes[to]!]! + cost[nodes[from]! * stride + nodes[to + 1]!]!;
  if (from === to || plan.price + joins - legs[from - 1]! - legs[to]! >= limit) return false;

  const upended: Task[] = [];
  const draft = plan.draft(van);
  search.spendOn(draft);
  for (let at = from; at <= to; at++) {
    const node = (draft.nodes[from + to - at] = nodes[at]!);
    const task = model.taskOf[node];
    if (!task) return false;
    if (task.second === node && positionOf[task.first]! >= from) upended.push(task);
    if (upended.length > MOST_UPENDED_PAIRS) return false;
  }
  takeOut(search, upended);
  return recreate(search, upended, limit);
}
