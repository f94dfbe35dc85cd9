import { routesApi } from '@drumbun/shared/contracts/routes';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapScreen } from '../../../components/map/MapScreen';
import { Button } from '../../../components/ui/Button';
import { Chips } from '../../../components/ui/Chips';
import { Loaded } from '../../../components/ui/Loaded';
import { useCommonText } from '../../../i18n/common';
import { useRead } from '../../../store/queries';
import { space } from '../../../theme/theme';
import { useRouteDrawing } from '../../routes/hooks/useRouteDrawing';
import { ConcernList } from '../components/ConcernList';
import { FollowedVan } from '../components/FollowedVan';
import { VanList } from '../components/VanList';
import { useLive } from '../hooks/useLive';
import { useVanPins } from '../hooks/useVanPins';
import { useLiveText } from '../text';

const TABS = ['vans', 'attention'] as const;

export function LiveScreen() {
  const t = useLiveText();
  const common = useCommonText();
  const { now, ...lists } = useLive();
  const [tab, setTab] = useState<(typeof TABS)[number]>('vans');
  const [followedId, follow] = useState<string>();
  const vans = lists.vans.data ?? [];
  const followed = vans.find(({ routeId }) => routeId === followedId);
  const route = useRead(routesApi.get, followed ? { params: { id: followed.routeId } } : null);
  const drawing = useRouteDrawing(route.data);
  const vanPins = useVanPins(followed ? [followed] : vans, now);

  const map = {
    pins: [...drawing.pins, ...vanPins],
    lines: drawing.lines,
    focus: { key: `${route.data?.id} ${vanPins.length > 0} ${followedId}` },
    onPinPress([id]: string[]) {
      if (!followed) follow(id);
      else if (id !== followedId) router.push(`/routes/${followedId}?stopId=${id}`);
    },
  };

  if (followed) {
    return (
      <MapScreen
        title={common('routeNumber', { number: followed.routeNumber })}
        actions={<Button icon={X} label={t('allVans')} onPress={() => follow(undefined)} />}
        map={map}
      >
        <Loaded inset query={route}>
          {(data) => <FollowedVan van={followed} route={data} now={now} />}
        </Loaded>
      </MapScreen>
    );
  }
  const tabs = TABS.map((value) => ({ value, label: t(value), detail: lists[value].data?.length }));
  return (
    <MapScreen title={t('title')} map={map}>
      <View style={styles.tabs}>
        <Chips tabs label={t('title')} options={tabs} value={tab} onChange={setTab} />
      </View>
      {tab === 'vans' ? (
        <Loaded inset query={lists.vans}>
          {() => <VanList vans={vans} now={now} onFollow={follow} />}
        </Loaded>
      ) : (
        <Loaded inset query={lists.attention}>
          {(concerns) => <ConcernList concerns={concerns} />}
        </Loaded>
      )}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
