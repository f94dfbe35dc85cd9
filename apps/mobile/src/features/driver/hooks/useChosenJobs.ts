import { useState } from 'react';
import type { Job, Visit } from '../model/visits';

/** Which of a visit's orders the next action is for: all, unless the driver unticks some. */
export function useChosenJobs(visit: Visit | undefined) {
  const all = visit?.jobs ?? [];
  const group = all.map(({ stop }) => stop.id).join();
  const [unticked, setUnticked] = useState({ group, ids: [] as string[] });
  const ids = unticked.group === group ? unticked.ids : [];

  return {
    jobs: all.filter(({ stop }) => !ids.includes(stop.id)),
    choose: ({ stop }: Job, ticked: boolean) =>
      setUnticked({ group, ids: ticked ? ids.filter((id) => id !== stop.id) : [...ids, stop.id] }),
  };
}

export type ChosenJobs = ReturnType<typeof useChosenJobs>;
