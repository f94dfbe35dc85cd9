import { cashApi } from '@drumbun/shared/contracts/cash';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useCommonText } from '../../../i18n/common';
import { queries, useRead } from '../../../store/queries';
import { Hero } from '../components/figures/Hero';
import { MyEarnings } from '../components/MyEarnings';
import { RouteCashCard } from '../components/RouteCashCard';
import { heldIn } from '../model/sums';
import { useCashText } from '../text/cash';

export function MyCashScreen() {
  const t = useCashText();
  const common = useCommonText();
  const dispatch = useDispatch();
  const query = useRead(cashApi.bags, {});
  // A driver's phone holds no stream of changes, so it asks again on each visit.
  useFocusEffect(
    useCallback(() => void dispatch(queries.util.invalidateTags(['money'])), [dispatch]),
  );

  return (
    <Screen title={t('mine')}>
      <Loaded query={query}>
        {(bags) => (
          <>
            <Hero label={t('inMyBag')} sums={heldIn(bags)} filter={{ only: 'with_driver' }} />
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
