import type { RouteCash } from '@drumbun/shared/contracts/cash';
import type { Sum } from '@drumbun/shared/contracts/stats';
import { addUp } from '@drumbun/shared/rules/ledger';
import { owedBy } from '@drumbun/shared/rules/owed';
import type { QueuedItem } from '../../../services/queue/kinds';
import type { Job } from './visits';
import { holds, type WorkedRoute } from './workedRoute';

const perCurrency = (sums: Sum[]) => addUp(sums).filter(({ amount }) => amount !== 0);

export const owedAt = ({ stop, order }: Job) =>
  stop.side ? owedBy(order, order.payments, stop.side) : 0;

export const dueAt = (jobs: Job[]) =>
  perCurrency(jobs.map((job) => ({ amount: owedAt(job), currency: job.order.currency })));

/** What the server counts in the bag of a saved route, and what it has not heard of yet. */
export function cashInBag(saved: WorkedRoute, cash: RouteCash, queue: readonly QueuedItem[]) {
  const counted = new Set(
    [...saved.orders.flatMap(({ payments }) => payments), ...cash.expenses].map(({ id }) => id),
  );
  const uncounted = queue.flatMap(({ kind, request, state }): Sum | [] => {
    if (state === 'rejected' || (kind !== 'payment' && kind !== 'expense')) return [];
    if (counted.has(request.body.id)) return [];
    if (kind === 'expense') {
      const { routeId, amount, currency } = request.body;
      return routeId === saved.id ? { amount: -amount, currency } : [];
    }
    const { method, stopId } = request.body;
    return method === 'cash' && holds(saved.stops, stopId) ? request.body : [];
  });
  const held = cash.held.map(({ expected, currency }) => ({ amount: expected, currency }));
  return perCurrency([...held, ...uncounted]);
}
