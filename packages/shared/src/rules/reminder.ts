import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import type { Language } from '../contracts/common.ts';
import type { RouteStatus } from '../contracts/route.ts';
import { dayIn, momentAt } from './calendar.ts';

export const LEFT_OPEN: RouteStatus[] = ['active', 'finished'];

interface Evening {
  day: string;
  /** 20:00 on that day, in the company's zone. */
  at: string;
}

/** The latest evening that has come or, with `later`, that many evenings after it. */
export function reminderEvening(timeZone: string, now: Date, later = 0): Evening {
  const noon = momentAt(timeZone, dayIn(timeZone, now), '12:00');
  const inDays = (days: number) => {
    const day = dayIn(timeZone, addDays(noon, days, { in: tz(timeZone) }));
    return { day, at: momentAt(timeZone, day, '20:00') };
  };
  return inDays(Date.parse(inDays(0).at) <= now.getTime() ? later : later - 1);
}

const WORDS = {
  en: (number: number) => ({
    title: `Route ${number} is still open`,
    body: 'If the trip is over, finish the route and hand over the cash so that it can be closed.',
  }),
  ro: (number: number) => ({
    title: `Ruta ${number} este încă deschisă`,
    body: 'Dacă s-a încheiat cursa, ruta trebuie terminată și banii predați, ca să poată fi închisă.',
  }),
};

/** The server queues it and the phone schedules it; their one `tag` makes it show once. */
export const reminderFor = (
  route: { id: string; number: number },
  { day }: Evening,
  language: Language,
) => ({
  ...WORDS[language](route.number),
  kind: 'reminder' as const,
  tag: `reminder:${route.id}:${day}`,
  routeId: route.id,
  orderId: null,
});
