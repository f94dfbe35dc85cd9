import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import Scale from 'lucide-react-native/icons/scale';
import { RecordsScreen } from '../../../components/records/RecordsScreen';
import { useCountryName } from '../../../i18n/countries';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { TariffSheet } from '../components/TariffSheet';
import { useTariffsText } from '../text';

export function TariffsScreen() {
  const t = useTariffsText();
  const format = useFormat();
  const nameOf = useCountryName();
  const tariffs = useRead(tariffsApi.list, {});
  return (
    <RecordsScreen
      title={t('title')}
      addLabel={t('add')}
      empty={{ drawing: 'money', title: t('emptyTitle'), body: t('emptyBody') }}
      icon={Scale}
      records={tariffs}
      describe={({ fromCountry, toCountry, currency, perKg, minimum }) => ({
        title: `${nameOf(fromCountry)} → ${nameOf(toCountry)}`,
        subtitle: t('rate', {
          perKg: format.money(perKg, currency),
          minimum: format.money(minimum, currency),
        }),
      })}
      Editor={TariffSheet}
    />
  );
}
