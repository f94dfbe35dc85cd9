import { vansApi } from '@drumbun/shared/contracts/fleet';
import Truck from 'lucide-react-native/icons/truck';
import { RecordsScreen } from '../../../components/records/RecordsScreen';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { VanSheet } from '../components/VanSheet';
import { useFleetText } from '../text';

export function VansScreen() {
  const t = useFleetText();
  const format = useFormat();
  const vans = useRead(vansApi.list, {});
  return (
    <RecordsScreen
      title={t('vans')}
      addLabel={t('addVan')}
      empty={{ drawing: 'van', title: t('noVans'), body: t('noVansBody') }}
      icon={Truck}
      records={vans}
      describe={({ plate, capacityKg }) => ({ title: plate, subtitle: format.kg(capacityKg) })}
      Editor={VanSheet}
    />
  );
}
