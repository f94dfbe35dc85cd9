import { cashApi } from '@drumbun/shared/contracts/cash';
import { router } from 'expo-router';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListRow } from '../../../components/ui/List';
import { Loaded } from '../../../components/ui/Loaded';
import { Pill } from '../../../components/ui/Pill';
import { Screen } from '../../../components/ui/Screen';
import { useCommonText } from '../../../i18n/common';
import { useRead } from '../../../store/queries';
import { CountButton } from '../components/cash/CountButton';
import { HeldLines } from '../components/cash/HeldLines';
import { Hero } from '../components/figures/Hero';
import { heldIn } from '../model/sums';
import { useBalancesText } from '../text/balances';
import { useCashText } from '../text/cash';

export function CashBagsScreen() {
  const t = useBalancesText();
  const cash = useCashText();
  const common = useCommonText();
  const query = useRead(cashApi.bags, {});

  return (
    <Screen title={t('cash')} back="/money">
      <Loaded query={query}>
        {(bags) =>
          bags.length === 0 ? (
            <EmptyState drawing="done" title={t('cashEmpty')} />
          ) : (
            <>
              <Hero label={cash('inMyBag')} sums={heldIn(bags)} filter={{ only: 'with_driver' }} />
              {bags.map(({ routeId, driverId, ...bag }) => (
                <Card key={routeId + driverId}>
                  <ListRow
                    title={bag.driverName}
                    subtitle={`${common('routeNumber', { number: bag.routeNumber })} · ${bag.routeName}`}
                    trailing={
                      bag.routeClosed ? (
                        <Pill tone="warning" label={cash('afterClosing')} />
                      ) : undefined
                    }
                    onPress={() => router.push(`/routes/${routeId}/history`)}
                  />
                  <HeldLines
                    label={cash('withDriver')}
                    held={bag.held}
                    filter={{ routeId, driverId }}
                  />
                  <CountButton
                    routeId={routeId}
                    title={`${bag.driverName} · ${common('routeNumber', { number: bag.routeNumber })}`}
                  />
                </Card>
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
