import type { Language, Side } from '@drumbun/shared/contracts/common';
import type { Company } from '@drumbun/shared/contracts/company';
import type { Order } from '@drumbun/shared/contracts/order';
import type { OrderEvent } from '@drumbun/shared/contracts/order-events';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { localityOf } from '@drumbun/shared/rules/address';
import { accentOf, inkOn } from '@drumbun/shared/rules/brand';
import { dayIn } from '@drumbun/shared/rules/calendar';
import { formatsFor } from '@drumbun/shared/rules/formats';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { memoize } from 'es-toolkit';
import { arrivalWindow } from './arrival-window.calculator.ts';
import { progressOf, stageOf } from './progress.policy.ts';
import { TRACKING_WORDS } from './tracking-words.ts';

// Making a formatter takes longer than drawing the page.
const countriesIn = memoize(
  (language: Language) => new Intl.DisplayNames(language, { type: 'region' }),
);
const daysIn = memoize((language: Language) =>
  memoize(
    (timeZone: string) =>
      new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
        timeZone,
        weekday: 'long',
        day: 'numeric',
        month: 'long',
      }),
  ),
);

const dialCodeOf = memoize((phone: string) => formatPhone(phone).match(/^\+\d{1,3}/)?.[0] ?? '', {
  getCacheKey: (phone) => phone.slice(0, '+123'.length),
});

const STOPS_COUNTED_DOWN = 9;

/** The van's next call at either customer's door. `stopsBefore` is null until the route starts. */
export type NextVisit = Pick<Stop, 'kind' | 'eta' | 'timeZone'> & { stopsBefore: number | null };

export interface Parcel {
  order: Pick<Order, 'awb' | 'status' | 'tab' | 'holder' | 'returning' | Side>;
  events: Pick<OrderEvent, 'id' | 'type' | 'at' | 'data'>[];
  visit: NextVisit | null;
}

/** All that the public page is given, and so all that it can ever show. */
export function trackingView(
  { order, events, visit }: Parcel,
  company: Company,
  language: Language,
  now: Date,
) {
  const words = TRACKING_WORDS[language];
  const stage = stageOf(order);
  const [headline, note] = words.stages[stage];
  const { name, logoUrl, phone, replyEmail, brandColor: color } = company;
  const brand = { color, ink: inkOn(color), accent: accentOf(color) };
  const outline = {
    language,
    words,
    headline,
    note,
    awb: order.awb,
    status: order.status,
    company: { name, logoUrl, phone, replyEmail, ...brand },
  };
  if (stage === 'cancelled') return outline;

  // One zone for the whole line, or its times could seem to run backwards.
  const waiting = order[order.tab === 'pickup' || order.returning ? 'sender' : 'recipient'];
  const town = waiting.timeZone && localityOf(waiting);
  const format = formatsFor(language, waiting.timeZone ?? company.timeZone);
  return {
    window: visit && windowView(visit, company, language, now),
    ends: [endView(order, 'sender', language), endView(order, 'recipient', language)],
    progress: progressOf(stage, events).map(({ milestone, state, at }) => ({
      state,
      label: words.milestones[milestone],
      time: at && format.dateTime(at),
    })),
    zoneNote: town && words.timesIn(town),
    ...outline,
  };
}

export function missingView(language: Language) {
  const words = TRACKING_WORDS[language];
  return { language, words, headline: words.missing, note: words.missingNote };
}

function windowView(
  { kind, eta, timeZone, stopsBefore }: NextVisit,
  { doorHours }: Company,
  language: Language,
  now: Date,
) {
  if (!eta) return undefined;
  const words = TRACKING_WORDS[language];
  const { time } = formatsFor(language, timeZone);
  const { from, to } = arrivalWindow(eta, now, doorHours && { ...doorHours, timeZone });
  const days = daysIn(language)(timeZone);
  const isNear = stopsBefore !== null && stopsBefore <= STOPS_COUNTED_DOWN;
  return {
    label: kind === 'pickup' ? words.expectedPickup : words.expectedDelivery,
    day: dayIn(timeZone, to) === dayIn(timeZone, now) ? words.today : days.formatRange(from, to),
    from: { iso: from.toISOString(), time: time(from) },
    to: { iso: to.toISOString(), time: time(to) },
    countdown: isNear ? words.stopsBefore(stopsBefore) : null,
  };
}

function endView(order: Parcel['order'], side: Side, language: Language) {
  const { country, phone } = order[side];
  return {
    label: TRACKING_WORDS[language][side],
    town: localityOf(order[side]),
    country: countriesIn(language).of(country),
    phone: `${dialCodeOf(phone)} ••• ••• ${phone.slice(-3)}`,
  };
}
