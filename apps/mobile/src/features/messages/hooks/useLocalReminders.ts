import { LEFT_OPEN, reminderEvening, reminderFor } from '@drumbun/shared/rules/reminder';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useLanguage } from '../../../i18n/i18n';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../services/Services';
import { sessionSlice } from '../../../store/session';
import { useWorkedRoutes } from '../../driver/hooks/useWorkedRoutes';
import { useThreads } from './useThreads';

const EVENINGS_AHEAD = [1, 2, 3, 4, 5];
/** iOS keeps 64 scheduled notifications for an app. */
const MOST_SCHEDULED = 60;

/** Polling cannot wake a closed app, so the device itself rings at 20:00 for routes left open. */
export function useLocalReminders() {
  const { notifier } = useServices();
  const store = useStore<Parameters<typeof sessionSlice.selectors.user>[0]>();
  const language = useLanguage();
  const { timeZone } = useFormat();
  const isForeground = useIsForeground();
  const threads = useThreads().data;
  // A driver's own copy also knows of a route started with no signal.
  const known = useWorkedRoutes() ?? threads?.map(({ route }) => route);
  // As text, so that the schedule is rewritten only when the set of open routes changes.
  const openRoutes = JSON.stringify(
    known
      ?.filter(({ status }) => LEFT_OPEN.includes(status))
      .map(({ id, number }) => ({ id, number }))
      .sort((a, b) => a.number - b.number) ?? null,
  );

  useEffect(() => {
    const routes = JSON.parse(openRoutes) as Parameters<typeof reminderFor>[0][] | null;
    if (!routes || !isForeground) return;
    const reminders = EVENINGS_AHEAD.flatMap((later) => {
      const evening = reminderEvening(timeZone, new Date(), later);
      return routes.map((route) => ({ ...reminderFor(route, evening, language), at: evening.at }));
    });
    void notifier.schedule(reminders.slice(0, MOST_SCHEDULED));
  }, [notifier, openRoutes, language, timeZone, isForeground]);

  useEffect(
    () => () => {
      // Closing the app unmounts this too, and must leave the reminders standing.
      if (!sessionSlice.selectors.user(store.getState())) void notifier.schedule([]);
    },
    [notifier, store],
  );
}
