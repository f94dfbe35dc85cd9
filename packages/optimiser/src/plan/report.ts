import type { Model } from '../model/model.ts';
import { TOLERANCE } from '../model/prices.ts';
import type { Solution, Unmet } from '../problem.ts';
import type { Plan } from './plan.ts';
import type { Route } from './route.ts';

export function report(model: Model, { routes }: Plan): Solution {
  const used = routes.filter((route) => route.isUsed);
  return {
    routes: routes.map((route) => [...route.stops]),
    cost: used.reduce((sum, route) => sum + route.cost, 0),
    unmet: used.filter((route) => route.penalty > 0).flatMap((route) => unmetOn(model, route)),
  };
}

function unmetOn(model: Model, { van, nodes, size, schedule, hold }: Route): Unmet[] {
  const unmet: Unmet[] = [];
  nodes.subarray(0, size).forEach((node, at) => {
    const note = (kind: Unmet['kind'], by: number) => {
      if (by > TOLERANCE)
        unmet.push({ kind, van, ...(node < model.stopCount && { stop: node }), by });
    };
    note('late', schedule.start[at]! - model.timetable.latest[node]!);
    if (at === 0 || model.cargo.change[node]! > 0)
      note('overloaded', hold.load[at]! - hold.capacity);
  });
  return unmet;
}
