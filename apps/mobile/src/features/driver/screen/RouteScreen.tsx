import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ExpenseSheet } from '../components/sheets/ExpenseSheet';
import { FinishSheet } from '../components/sheets/FinishSheet';
import { STOP_SHEETS, type StopSheetName } from '../components/sheets/stopSheets';
import { StopListSheet } from '../components/StopListSheet';
import { useChosenJobs } from '../hooks/useChosenJobs';
import { useVisits } from '../hooks/useVisits';
import type { Visit } from '../model/visits';
import type { WorkedRoute } from '../model/workedRoute';
import { RouteView, type RouteSheetName } from './RouteView';

export function RouteScreen({ route, switcher }: { route: WorkedRoute; switcher: ReactNode }) {
  const visits = useVisits(route);
  const chosen = useChosenJobs(visits.shown);
  const [sheet, setSheet] = useState<RouteSheetName>();
  // A sheet keeps to the stops that it was opened for, even if dispatch reorders them meanwhile.
  const [opened, setOpened] = useState<{ name: StopSheetName; stopIds: string[] }>();

  const close = useCallback(() => setSheet(undefined), []);
  const StopSheet = opened && STOP_SHEETS[opened.name];
  const openedJobs = visits.all
    .flatMap(({ jobs }) => jobs)
    .filter(({ stop }) => opened?.stopIds.includes(stop.id));

  function pick(visit: Visit) {
    visits.show(visit);
    close();
  }

  function addParcel() {
    visits.show();
    router.push({ pathname: '/my-route/new-order', params: { routeId: route.id } });
  }

  return (
    <>
      <RouteView
        {...{ route, visits, chosen, switcher }}
        onOpen={setSheet}
        onNewParcel={addParcel}
        onOpenFor={(name, jobs) => setOpened({ name, stopIds: jobs.map(({ stop }) => stop.id) })}
      />
      {StopSheet && openedJobs.length > 0 && (
        <StopSheet route={route} jobs={openedJobs} onClose={() => setOpened(undefined)} />
      )}
      {sheet === 'stops' && (
        <StopListSheet visits={visits.all} shown={visits.shown} onPick={pick} onClose={close} />
      )}
      {sheet === 'expense' && <ExpenseSheet routeId={route.id} onClose={close} />}
      {sheet === 'finish' && <FinishSheet route={route} visits={visits.all} onClose={close} />}
    </>
  );
}
