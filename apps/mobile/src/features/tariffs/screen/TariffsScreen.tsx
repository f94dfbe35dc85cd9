import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import Scale from 'lucide-react-native/icons/scale';
import { RecordsScreen } from '../../../components/records/RecordsScreen';
import { useRead } from '../../../store/queries';
import { TariffSheet } from '../components/TariffSheet';
import { useDescribeTariff } from '../hooks/useDescribeTariff';
import { useTariffsText } from '../text';

export function TariffsScreen() {
  const t = useTariffsText();
  const describe = useDescribeTariff();
  const tariffs = useRead(tariffsApi.list, {});
  return (
    <RecordsScreen
      title={t('title')}
      addLabel={t('add')}
      empty={{ drawing: 'money', title: t('emptyTitle'), body: t('emptyBody') }}
      icon={Scale}
      records={tariffs}
      describe={describe}
      Editor={TariffSheet}
    />
  );
}
