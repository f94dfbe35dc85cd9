import { commissionApi } from '@drumbun/shared/contracts/commission';
import type { Payment } from '@drumbun/shared/contracts/payments';
import type { Period } from '@drumbun/shared/contracts/period';
import { groupBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { hire, type TestCompany } from './company.ts';
import { pay, reverse } from './money.ts';
import { createOrders } from './orders.ts';
import { assignedRoute, completeStop, stopOf } from './routes.ts';
import type { TestServer } from './server.ts';

const dayInBucharest = (at: string) =>
  new Date(at).toLocaleDateString('sv', { timeZone: 'Europe/Bucharest' });

/** Bucharest's midnights round a leap day, a new year and both clock changes, and the changes themselves. */
const EDGES = [
  '02-29T22',
  '03-30T22',
  '03-31T01',
  '03-31T21',
  '10-26T21',
  '10-27T01',
  '10-27T22',
  '12-31T22',
];
const moment = fc
  .tuple(fc.constantFrom(...EDGES), fc.constantFrom(-3_600_000, -1, 0, 3_599_999))
  .map(([edge, ms]) => new Date(Date.parse(`2024-${edge}:00Z`) + ms).toISOString());

export const awkwardPeriod = fc
  .tuple(moment.map(dayInBucharest), moment.map(dayInBucharest))
  .map(([a, b]) => (a < b ? { from: a, to: b } : { from: b, to: a }));

const story = fc.record({
  deliveredAt: fc.option(moment),
  payments: fc.array(
    fc.record({
      amount: fc.integer({ min: 1, max: 99_999 }).map((minor) => minor / 100),
      currency: fc.constantFrom('RON', 'GBP', 'EUR'),
      method: fc.constantFrom('cash', 'cash', 'transfer', 'transfer', 'free'),
      recordedAt: moment,
      atOffice: fc.constantFrom(false, false, false, true),
      reversedAt: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, moment),
    }),
    { minLength: 2, maxLength: 6 },
  ),
});

interface Line {
  who: string;
  currency: string;
  method: string;
  minor: number;
  day: string;
  commission: { day: string; hundredthsOfPct: number } | null;
}

/** Enters payments at the worst moments of the calendar, and keeps its own plain books of them. */
export async function enterAwkwardLedger(
  { clock }: TestServer,
  company: TestCompany,
  seed: number,
) {
  const { admin, dispatcher } = company;
  const favoured = await hire(admin, 'driver', 'Ilie Sava');
  for (const body of [
    { pct: 7.25, since: '2024-03-01' },
    { pct: 10, since: '2024-04-01' },
    { pct: 12.33, since: '2024-10-27', driverId: favoured.user.id },
  ])
    await admin.call(commissionApi.set, { body });

  function rateOn(day: string, driverId: string | null) {
    if (driverId === favoured.user.id && day >= '2024-10-27') return 1233;
    return day >= '2024-04-01' ? 1000 : day >= '2024-03-01' ? 725 : 0;
  }

  const lines: Line[] = [];
  for (const [turn, driver] of [company.driver, favoured].entries()) {
    const stories = fc.sample(fc.noBias(story), { seed: seed + turn, numRuns: 6 });
    const orders = await createOrders(dispatcher, stories.length, { price: 80 });
    const route = await assignedRoute({ dispatcher, driver }, orders);

    for (const [index, { deliveredAt, payments }] of stories.entries()) {
      const order = orders[index] as { id: string };
      if (deliveredAt) {
        await completeStop(driver, stopOf(route, order, 'pickup'), { at: '2024-01-01T08:00:00Z' });
        await completeStop(driver, stopOf(route, order, 'delivery'), { at: deliveredAt });
      }
      for (const { atOffice, reversedAt, ...fields } of payments) {
        const paid = await pay(atOffice ? dispatcher : driver, order, {
          ...fields,
          confirmed: true,
        });
        const note = ({ recordedAt }: Payment, sign: number) => {
          const orDelivery = (at: string) =>
            dayInBucharest(deliveredAt && deliveredAt > at ? deliveredAt : at);
          const hundredthsOfPct = rateOn(orDelivery(fields.recordedAt), driver.user.id);
          lines.push({
            ...fields,
            who: atOffice ? 'Office' : driver.user.name,
            minor: fields.method === 'free' ? 0 : sign * Math.round(fields.amount * 100),
            day: dayInBucharest(recordedAt),
            commission:
              deliveredAt && !atOffice ? { day: orDelivery(recordedAt), hundredthsOfPct } : null,
          });
        };
        note(paid, 1);
        if (!reversedAt || reversedAt < fields.recordedAt) continue;
        clock.set(reversedAt);
        note(await reverse(dispatcher, paid), -1);
        clock.set(Date.now());
      }
    }
  }
  return (period: Period) => totalsOf(lines, period);
}

/** By driver and currency. */
function totalsOf(lines: Line[], { from, to }: Period) {
  const falls = (day?: string) => !!day && from <= day && day <= to;
  const relevant = lines.filter((line) => falls(line.day) || falls(line.commission?.day));
  return Object.values(groupBy(relevant, (line) => line.who + line.currency)).map((own) => {
    const { who, currency } = own[0] as Line;
    const taken = (method?: string) =>
      sumBy(own, (line) =>
        falls(line.day) && line.method === (method ?? line.method) ? line.minor : 0,
      ) / 100;
    const exact = sumBy(own, ({ commission, minor }) =>
      commission && falls(commission.day) ? minor * commission.hundredthsOfPct : 0,
    );
    const commission = (Math.sign(exact) * Math.round(Math.abs(exact) / 10_000)) / 100 || 0;
    return {
      who,
      currency,
      collected: taken(),
      cash: taken('cash'),
      transfer: taken('transfer'),
      commission,
    };
  });
}
