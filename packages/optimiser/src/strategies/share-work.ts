import type { Task } from '../model/tasks.ts';
import { FLEET_MOVES } from '../moves/mixes.ts';
import { takeOut } from '../moves/take-out.ts';
import { anneal, HOT } from '../search/anneal.ts';
import { construct } from '../search/construct.ts';
import { refit } from '../search/refit.ts';
import type { Search } from '../search/search.ts';
import { SQUEEZED_BY, TIDIED_BY } from './fleet-phases.ts';

const CUT = 0.95;
/** The last minutes off the longest route cost many kilometres, so some are given back. */
const SLACK = 1.06;

/** Cuts the longest working span for as long as all fits, then saves cost within that span. */
export function planSharedWork(search: Search): void {
  construct(search);
  anneal(search, FLEET_MOVES, HOT, TIDIED_BY);

  let span = Math.max(...search.plan.routes.map((route) => route.span));
  while (span > 1 && refit(search, SQUEEZED_BY, () => evictBeyond(search, span * CUT))) span *= CUT;
  limitSpans(search, span * SLACK);
  anneal(search, FLEET_MOVES, HOT, 1);
  limitSpans(search, Infinity);
}

function limitSpans({ model, plan }: Search, span: number): void {
  model.vans.forEach(({ startAt = 0, finishBy = Infinity }, van) => {
    model.timetable.latest[plan.routes[van]!.endNode] = Math.min(finishBy, startAt + span);
    plan.routes[van]!.review();
  });
}

function evictBeyond(search: Search, span: number): Task[] {
  const { model, plan } = search;
  limitSpans(search, span);
  const evicted: Task[] = [];
  for (const { van, stops } of [...plan.routes]) {
    for (const task of new Set([...stops].reverse().map((stop) => model.taskOf[stop]))) {
      if (!task || plan.routes[van]!.span <= span) continue;
      takeOut(search, [task]);
      plan.commit();
      evicted.push(task);
    }
  }
  return evicted;
}
