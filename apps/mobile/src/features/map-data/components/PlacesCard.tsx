import type { MapData } from '@drumbun/shared/contracts/places';
import Earth from 'lucide-react-native/icons/earth';
import Mailbox from 'lucide-react-native/icons/mailbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { useCountryName } from '../../../i18n/countries';
import { useFormat } from '../../../i18n/useFormat';
import { useMapDataText } from '../text';
import { DetailPill } from './DetailPill';

export function PlacesCard({ bundled, places }: Pick<MapData, 'bundled' | 'places'>) {
  const t = useMapDataText();
  const countryName = useCountryName();
  const format = useFormat();
  const counted = (key: 'localities' | 'postalAreas' | 'postcodes', count: number) =>
    count > 0 ? [t(key, { count, shown: format.number(count) })] : [];

  return (
    <Card title={t('places')} action={<DetailPill imported={places.length > 0} />}>
      <List>
        <ListRow
          icon={Earth}
          title={t('europe')}
          subtitle={[
            ...counted('localities', bundled.localities),
            ...counted('postalAreas', bundled.postalAreas),
          ].join(' · ')}
        />
        {places.map(({ country, postcodes, localities, importedAt }) => (
          <ListRow
            key={country}
            icon={Mailbox}
            title={countryName(country)}
            subtitle={[
              ...counted('localities', localities),
              ...counted('postcodes', postcodes),
              t('updated', { date: format.date(importedAt) }),
            ].join('\n')}
          />
        ))}
        <ListRow icon={MapPin} title={t('pins')} subtitle={t('pinsBody')} />
      </List>
    </Card>
  );
}
