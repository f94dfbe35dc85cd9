import type { CashBag } from '@drumbun/shared/contracts/cash';
import type { Sum } from '@drumbun/shared/contracts/stats';
import { addUp } from '@drumbun/shared/rules/ledger';
import { useCopy } from '../../../store/offline';
import { useQueue } from '../../../store/queue';
import { cashInBag } from '../../driver/model/money';
import { heldIn } from '../model/sums';

/** What the driver holds now. The phone knows best about its own routes, unsent work included. */
export function useMyCash(bags: CashBag[] = []): Sum[] {
  const copy = useCopy();
  const queue = useQueue();
  const onPhone = (copy?.routes ?? []).flatMap((route) => {
    const cash = copy?.cash[route.id];
    return cash ? cashInBag(route, cash, queue) : [];
  });
  return addUp([...onPhone, ...heldIn(bags.filter(({ routeId }) => !copy?.cash[routeId]))]);
}
