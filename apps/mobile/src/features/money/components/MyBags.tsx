import type { CashBag } from '@drumbun/shared/contracts/cash';
import { addUp } from '@drumbun/shared/rules/ledger';
import { Card } from '../../../components/ui/Card';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useCopy } from '../../../store/offline';
import { useQueue } from '../../../store/queue';
import { ConnectionNotice } from '../../driver/components/Notices';
import { unsentCash } from '../../driver/model/money';
import { heldIn } from '../model/sums';
import { useCashText } from '../text/cash';
import { RouteCashLines } from './cash/RouteCashLines';
import { Fact } from './figures/Fact';
import { Hero } from './figures/Hero';

/** What the driver holds now: the saved bags, and the work that is still in the queue. */
export function MyBags({ bags }: { bags: CashBag[] }) {
  const t = useCashText();
  const common = useCommonText();
  const format = useFormat();
  const copy = useCopy();
  const queue = useQueue();
  const unsent = copy ? unsentCash(copy, queue) : [];
  const total = addUp([...heldIn(bags), ...unsent]);

  return (
    <>
      <ConnectionNotice />
      <Hero label={t('inMyBag')} sums={total} filter={{ only: 'with_driver' }} />
      {unsent.length > 0 && (
        <Card>
          {unsent.map(({ amount, currency }) => (
            <Fact key={currency} label={t('unsent')} value={format.money(amount, currency)} />
          ))}
        </Card>
      )}
      {bags.map(({ routeId, routeNumber, routeName, held }) => (
        <Card
          key={routeId}
          title={`${common('routeNumber', { number: routeNumber })} · ${routeName}`}
        >
          <RouteCashLines
            {...copy?.cash[routeId]}
            {...{ routeId, held }}
            heldLabel={t('inMyBag')}
          />
        </Card>
      ))}
    </>
  );
}
