import { depotsApi } from '@drumbun/shared/contracts/fleet';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { RecordsScreen } from '../../../components/records/RecordsScreen';
import { useRead } from '../../../store/queries';
import { DepotSheet } from '../components/DepotSheet';
import { useFleetText } from '../text';

export function DepotsScreen() {
  const t = useFleetText();
  const depots = useRead(depotsApi.list, {});
  return (
    <RecordsScreen
      title={t('depots')}
      addLabel={t('addDepot')}
      empty={{ drawing: 'parcel', title: t('noDepots'), body: t('noDepotsBody') }}
      icon={Warehouse}
      records={depots}
      describe={({ name, address }) => ({ title: name, subtitle: address })}
      Editor={DepotSheet}
    />
  );
}
