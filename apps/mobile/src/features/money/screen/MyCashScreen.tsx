import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { useOfflineWork, useSavedPart } from '../../../store/offline';
import { queries } from '../../../store/queries';
import { PendingBadge } from '../../driver/components/Notices';
import { MyBags } from '../components/MyBags';
import { MyEarnings } from '../components/MyEarnings';
import { useCashText } from '../text/cash';

export function MyCashScreen() {
  const t = useCashText();
  const dispatch = useDispatch();
  const { keeper } = useOfflineWork();
  const saved = useSavedPart('bags');
  // A driver's phone holds no stream of changes, so it asks again on each visit.
  useFocusEffect(
    useCallback(() => {
      void keeper.refresh();
      dispatch(queries.util.invalidateTags(['money']));
    }, [dispatch, keeper]),
  );

  return (
    <Screen title={t('mine')} actions={<PendingBadge />}>
      <Loaded query={saved}>
        {(bags) => (
          <>
            <MyBags bags={bags} />
            <MyEarnings />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
