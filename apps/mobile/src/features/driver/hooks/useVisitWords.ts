import { dayIn } from '@drumbun/shared/rules/calendar';
import { isOpen } from '@drumbun/shared/rules/stops';
import { useMemo } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import { namesOf, type Visit } from '../model/visits';
import { useRouteText } from '../text/route';

const NAMES_SHOWN = 4;

export function useVisitWords() {
  const t = useRouteText();
  const format = useFormat();
  return useMemo(
    () => ({
      titleOf: ({ party, stop, jobs }: Visit) =>
        party ? namesOf(jobs) : (stop.depotName ?? t('depot')),

      /** When it is due or was done, on the stop's own clock; with the day unless that is today. */
      timeOf({ stop }: Visit) {
        const moment = isOpen(stop) ? stop.eta : stop.departedAt;
        if (!moment) return '';
        const isToday = dayIn(stop.timeZone, moment) === dayIn(stop.timeZone, new Date());
        return (isToday ? format.time : format.dateTime)(moment, stop.timeZone);
      },

      fewOf(all: string[]) {
        const names = all.slice(0, NAMES_SHOWN).join(', ');
        const more = all.length - NAMES_SHOWN;
        return more > 0 ? t('andMore', { names, more }) : names;
      },
    }),
    [t, format],
  );
}
