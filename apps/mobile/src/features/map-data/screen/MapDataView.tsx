import type { MapData } from '@drumbun/shared/contracts/places';
import { router } from 'expo-router';
import { Banner } from '../../../components/ui/Banner';
import { Loaded } from '../../../components/ui/Loaded';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import type { Query } from '../../../store/queries';
import { useSettingsText } from '../../settings/text';
import { PlacesCard } from '../components/PlacesCard';
import { RoadsCard } from '../components/RoadsCard';
import { useMapDataText } from '../text';

export function MapDataView({ mapData }: { mapData: Query<MapData> }) {
  const t = useMapDataText();
  const help = { label: useSettingsText()('help'), onPress: () => router.push('/settings/help') };
  return (
    <Screen title={t('title')} back="/settings">
      <Loaded query={mapData}>
        {({ bundled, places, streets }) => (
          <>
            {(!streets || places.length === 0) && (
              <Banner tone="calm" text={t('askOperator')} action={help} />
            )}
            <PlacesCard bundled={bundled} places={places} />
            <RoadsCard streets={streets} />
            <Text variant="caption" muted>
              {t('credits')}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
