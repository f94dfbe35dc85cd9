import { tzOffset } from '@date-fns/tz';
import type { Company } from '@drumbun/shared/contracts/company';
import type { RouteStop } from './route-state.ts';
import { minutesBetween, MINUTE_MS, plusMinutes } from './time.ts';

type DoorHours = NonNullable<Company['doorHours']>;
export type Door = Pick<RouteStop, 'side' | 'timeZone' | 'requested'>;

const DAY_MIN = 24 * 60;
const withinDay = (minutes: number) => ((minutes % DAY_MIN) + DAY_MIN) % DAY_MIN;
const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The door's latest opening and the closing that follows it, in minutes from `at`. */
export function doorDay(hours: DoorHours, timeZone: string, at: string) {
  const localMinute = Math.floor(Date.parse(at) / MINUTE_MS) + tzOffset(timeZone, new Date(at));
  const opens = -withinDay(localMinute - minuteOfDay(hours.from));
  const openFor = withinDay(minuteOfDay(hours.to) - minuteOfDay(hours.from)) || DAY_MIN;
  return { opens, closes: opens + openFor };
}

export function minutesUntilOpen(hours: DoorHours, timeZone: string, at: string): number {
  const { opens, closes } = doorDay(hours, timeZone, at);
  if (closes >= 0) return 0;
  const byTheClock = opens + DAY_MIN;
  const clockChange =
    tzOffset(timeZone, new Date(plusMinutes(at, byTheClock))) - tzOffset(timeZone, new Date(at));
  return Math.max(0, byTheClock - clockChange);
}

/** None at a depot, or where the customer asked for a time wholly outside them. */
export function hoursAt({ side, timeZone, requested }: Door, hours: DoorHours | null) {
  if (!side || !hours) return null;
  const { from, to } = requested ?? {};
  const askedOutside =
    from && to && minutesUntilOpen(hours, timeZone, from) >= minutesBetween(from, to);
  return askedOutside ? null : hours;
}
