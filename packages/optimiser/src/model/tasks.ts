import type { Problem } from '../problem.ts';
import { NONE, type Cargo } from './cargo.ts';

/** What the search takes out and puts back as one: a pickup with its delivery, or a lone stop. */
export interface Task {
  first: number;
  second: number;
  /** Its partner is kept, so only that van can take it. */
  isTied: boolean;
}

/** The task of each stop. Kept stops have none, which leaves their partners as lone stops. */
export function tasksByStop({ stops, vans }: Problem, cargo: Cargo): (Task | undefined)[] {
  const kept = new Set(vans.flatMap((van) => van.keep ?? []));
  const tasks = stops.map((_, stop) =>
    kept.has(stop)
      ? undefined
      : { first: stop, second: NONE, isTied: kept.has(cargo.partnerOf(stop)) },
  );
  tasks.forEach((task, stop) => {
    const delivery = cargo.deliveryOf[stop]!;
    if (!task || delivery === NONE || kept.has(delivery)) return;
    task.second = delivery;
    tasks[delivery] = task;
  });
  return tasks;
}
