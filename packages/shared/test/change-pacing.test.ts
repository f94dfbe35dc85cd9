import { paceChanges } from '../src/rules/change-pacing.ts';

test('a first change shows at once, and a burst after it costs one more refresh', () => {
  jest.useFakeTimers();
  const refreshes = [];
  const { hear, stop } = paceChanges((topics) => refreshes.push(topics.join()));

  for (let change = 0; change < 5; change++) hear(['orders', 'routes', 'positions']);
  hear(['orders', 'money']);
  hear([]);
  expect(refreshes.splice(0)).toEqual(['orders,routes,positions', 'money']);

  jest.advanceTimersByTime(2999);
  expect(refreshes.splice(0)).toEqual(['orders,routes']);
  jest.advanceTimersByTime(1);
  expect(refreshes.splice(0)).toEqual(['positions']);

  hear(['positions']);
  stop();
  jest.runAllTimers();
  expect(refreshes).toEqual([]);
});
