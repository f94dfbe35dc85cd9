import type { RouteCash } from '@drumbun/shared/contracts/cash';
import type { Sum } from '@drumbun/shared/contracts/stats';
import { addUp } from '@drumbun/shared/rules/ledger';
import { owedBy } from '@drumbun/shared/rules/owed';
import type { Copy } from '../../../services/offline/copy';
import type { QueuedItem } from '../../../services/queue/kinds';
import type { Job } from './visits';
import { holds, type WorkedRoute } from './workedRoute';

type Move = Sum & { routeId?: string | null; stopId?: string };

const perCurrency = (sums: Sum[]) => addUp(sums).filter(({ amount }) => amount !== 0);

export const owedAt = ({ stop, order }: Job) =>
  stop.side ? owedBy(order, order.payments, stop.side) : 0;

export const dueAt = (jobs: Job[]) =>
  perCurrency(jobs.map((job) => ({ amount: owedAt(job), currency: job.order.currency })));

/** The queued cash payments and expenses that the saved routes and their cash do not show yet. */
function unsentMoves(routes: WorkedRoute[], cash: RouteCash[], queue: readonly QueuedItem[]) {
  const payments = routes.flatMap(({ orders }) => orders).flatMap((order) => order.payments);
  const expenses = cash.flatMap((each) => each.expenses);
  const counted = new Set([...payments, ...expenses].map(({ id }) => id));
  return queue.flatMap(({ kind, request, state }): Move | [] => {
    if (state === 'rejected' || (kind !== 'payment' && kind !== 'expense')) return [];
    if (counted.has(request.body.id)) return [];
    if (kind === 'expense') return { ...request.body, amount: -request.body.amount };
    return request.body.method === 'cash' ? request.body : [];
  });
}

/** Whatever its route: dispatch may have closed it since. */
export const unsentCash = ({ routes, cash }: Copy, queue: readonly QueuedItem[]) =>
  perCurrency(unsentMoves(routes, Object.values(cash), queue));

/** What the server counts in the bag of a saved route, and what it has not heard of yet. */
export function cashInBag(saved: WorkedRoute, cash: RouteCash, queue: readonly QueuedItem[]) {
  const unsent = unsentMoves([saved], [cash], queue).filter(
    ({ routeId, stopId }) => routeId === saved.id || holds(saved.stops, stopId),
  );
  const held = cash.held.map(({ expected, currency }) => ({ amount: expected, currency }));
  return perCurrency([...held, ...unsent]);
}
