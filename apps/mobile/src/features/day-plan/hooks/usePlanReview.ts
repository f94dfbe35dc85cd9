import {
  dayPlansApi,
  type DayPlan,
  type DriverChoices,
  type PlannedDay,
} from '@drumbun/shared/contracts/day-plans';
import { useMemo, useState } from 'react';
import { useSend } from '../../../store/queries';
import { withDriver } from '../model/fleet';
import { roundsOf, type Round } from '../model/rounds';

/** A finished plan's rounds, and who is to drive each. */
export function usePlanReview(plan: DayPlan, day: PlannedDay) {
  const send = useSend();
  const [choices, setChoices] = useState<DriverChoices>([]);
  const rounds = useMemo(() => roundsOf(plan, day, choices), [plan, day, choices]);
  const drafts = rounds.filter(({ route }) => route.status === 'draft');

  function choose(round: Round, chosenId: string) {
    const seated = withDriver(drafts, round, chosenId);
    setChoices(seated.map(({ route, driverId }) => ({ routeId: route.id, driverId })));
  }

  return {
    rounds,
    drafts,
    driverless: drafts.find(({ driverId, visits }) => !driverId && visits.length > 0),
    driverChoiceOf: (round: Round) => ({
      plate: round.name,
      driverId: round.driverId,
      plateOf: (id: string) => rounds.find(({ driverId }) => driverId === id)?.name,
      onChoose: (id: string) => choose(round, id),
    }),
    assign: () => send(dayPlansApi.assign, { params: { id: plan.id }, body: { drivers: choices } }),
  };
}

export type PlanReview = ReturnType<typeof usePlanReview>;
