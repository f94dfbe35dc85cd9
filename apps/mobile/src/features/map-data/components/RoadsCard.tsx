import type { MapData } from '@drumbun/shared/contracts/places';
import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { useFormat } from '../../../i18n/useFormat';
import { useMapDataText } from '../text';
import { DetailPill } from './DetailPill';

export function RoadsCard({ streets }: Pick<MapData, 'streets'>) {
  const t = useMapDataText();
  const format = useFormat();
  return (
    <Card title={t('roads')} action={<DetailPill imported={!!streets} />}>
      <List>
        <ListRow icon={Route} title={t('mainRoads')} subtitle={t('mainRoadsBody')} />
        {streets && (
          <ListRow
            icon={Signpost}
            title={t('streets')}
            subtitle={[
              ...streets.files,
              t('updated', { date: format.date(streets.importedAt) }),
            ].join('\n')}
          />
        )}
      </List>
    </Card>
  );
}
