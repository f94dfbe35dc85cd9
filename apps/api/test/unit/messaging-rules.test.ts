import { accentOf, inkOn } from '@drumbun/shared/rules/brand';
import { reminderEvening } from '@drumbun/shared/rules/reminder';
import fc from 'fast-check';
import { wishIn } from '../../src/domain/messaging/opt-out.policy.ts';
import { afterAnswer, afterReport } from '../../src/domain/messaging/sending.policy.ts';
import { arrivalWindow } from '../../src/domain/tracking/arrival-window.calculator.ts';
import { readWebhook } from '../../src/modules/notifications/integrations/whatsapp-webhook.ts';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 20, numRuns: 200 });
const moments = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2029-01-01'),
  noInvalidDate: true,
});
const MINUTE = 60_000;

test("the latest reminder is at 20:00 on the zone's clocks, and the next is still to come", () => {
  holds(
    fc.constantFrom('Europe/Bucharest', 'Europe/London', 'Asia/Kolkata'),
    moments,
    (timeZone, now) => {
      const [latest, next] = [0, 1].map((later) => reminderEvening(timeZone, now, later));
      expect(new Date(latest.at).toLocaleString('sv', { timeZone })).toBe(`${latest.day} 20:00:00`);
      expect(Date.parse(latest.at)).toBeLessThanOrEqual(+now);
      expect(Date.parse(next.at)).toBeGreaterThan(+now);
      expect(Date.parse(next.day) - Date.parse(latest.day)).toBe(24 * 60 * MINUTE);
    },
  );
});

test('a window holds the estimate, is never over, and narrows as the van nears', () => {
  holds(moments, fc.integer({ min: -600, max: 6000 }), (eta, minutesAway) => {
    const now = new Date(+eta - minutesAway * MINUTE);
    const { from, to } = arrivalWindow(eta.toISOString(), now);
    expect(+from).toBeLessThanOrEqual(Math.max(+eta, +now));
    expect(+from).toBeGreaterThan(+now - 5 * MINUTE);
    expect(+to).toBeGreaterThan(Math.max(+eta, +now));
  });

  const eta = '2027-03-10T12:00:00Z';
  const widths = [2880, 600, 120, 30, 5].map((minutesAway) => {
    const { from, to } = arrivalWindow(eta, new Date(Date.parse(eta) - minutesAway * MINUTE));
    return (to - from) / MINUTE;
  });
  expect(widths).toEqual([360, 180, 50, 30, 20]);
});

test.each([
  ['07:00', '07:00', '10:00'],
  ['21:30', '18:30', '22:00'],
  ['05:00', '02:00', '08:00'],
])('with doors open 07:00 to 22:00, a far-off call at %s is told as %s to %s', (...times) => {
  const [eta, from, to] = times.map((time) => new Date(`2027-07-10T${time}+01:00`));
  const doors = { from: '07:00', to: '22:00', timeZone: 'Europe/London' };
  expect(arrivalWindow(eta.toISOString(), new Date('2027-07-07'), doors)).toEqual({ from, to });
});

test.each([
  [['sent', 'delivered', 'read'], { status: 'sent', receipt: 'read' }],
  [['sent', 'refused'], { status: 'failed', reason: 'refused' }],
  [['sent', 'unreachable'], { status: 'queued', version: 2 }],
  [['refused', 'delivered'], { status: 'sent', receipt: 'delivered' }],
])('the reports %j end alike in any order, however often they come', (reports, expected) => {
  const news = ['answer', ...reports, ...reports];
  holds(fc.shuffledSubarray(news, { minLength: news.length }), (shuffled) => {
    const progress = { status: 'queued', reason: null, receipt: null, attempts: 1, version: 1 };
    for (const outcome of shuffled) {
      Object.assign(
        progress,
        outcome === 'answer'
          ? afterAnswer(progress, { version: 1, outcome: 'sent' })
          : afterReport(progress, { version: 1, outcome }),
      );
    }
    expect(progress).toMatchObject(expected);
  });
});

test('a webhook item that cannot be read does not hide the one beside it', () => {
  const stop = { from: '40740000101', timestamp: '1800000000', text: { body: 'STOP' } };
  holds(fc.jsonValue(), (junk) => {
    const value = { statuses: junk, messages: [junk, stop] };
    expect(readWebhook({ entry: [junk, { changes: [junk, { value }] }] })).toEqual({
      reports: [],
      replies: [{ phone: '+40740000101', at: '2027-01-15T08:00:00.000Z', text: 'STOP' }],
    });
  });
});

test.each([
  ['STOP', 'stop'],
  [' Stop, vă rog! ', 'stop'],
  ['Dezabonare', 'stop'],
  ['start', 'start'],
  ['I am at the bus stop', null],
  ['start 9', null],
])('the reply %j asks for %s', (reply, wish) => expect(wishIn(reply)).toBe(wish));

test('white gives way where its contrast falls under 4.5', () => {
  expect(['#767676', '#777777'].map(inkOn)).toEqual(['#FFFFFF', '#000000']);
  expect(['#767676', '#FFD400'].map(accentOf)).toEqual(['#767676', '#0F172A']);
});
