import { cashApi } from '@drumbun/shared/contracts/cash';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useCommonText } from '../../../i18n/common';
import { queries, useRead } from '../../../store/queries';
import { PendingBadge } from '../../driver/components/Notices';
import { Hero } from '../components/figures/Hero';
import { MyEarnings } from '../components/MyEarnings';
import { RouteCashCard } from '../components/RouteCashCard';
import { useMyCash } from '../hooks/useMyCash';
import { useCashText } from '../text/cash';

export function MyCashScreen() {
  const t = useCashText();
  const common = useCommonText();
  const dispatch = useDispatch();
  const query = useRead(cashApi.bags, {});
  const sums = useMyCash(query.data);
  // A driver's phone holds no stream of changes, so it asks again on each visit.
  useFocusEffect(
    useCallback(() => void dispatch(queries.util.invalidateTags(['money'])), [dispatch]),
  );

  return (
    <Screen title={t('mine')} actions={<PendingBadge />}>
      {(query.data || sums.length > 0) && (
        <Hero label={t('inMyBag')} sums={sums} filter={{ only: 'with_driver' }} />
      )}
      <Loaded query={query}>
        {(bags) => (
          <>
            {bags.map(({ routeId, routeNumber, routeName }) => (
              <RouteCashCard
                key={routeId}
                routeId={routeId}
                title={`${common('routeNumber', { number: routeNumber })} · ${routeName}`}
              />
            ))}
            <MyEarnings />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
