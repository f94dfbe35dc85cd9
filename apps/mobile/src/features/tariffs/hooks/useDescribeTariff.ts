import type { TariffFields } from '@drumbun/shared/contracts/tariffs';
import { useCountryName } from '../../../i18n/countries';
import { useFormat } from '../../../i18n/useFormat';
import { useTariffsText } from '../text';

export function useDescribeTariff() {
  const t = useTariffsText();
  const format = useFormat();
  const nameOf = useCountryName();
  return ({ fromCountry, toCountry, currency, perKg, minimum }: TariffFields) => ({
    title: `${nameOf(fromCountry)} → ${nameOf(toCountry)}`,
    subtitle: t('rate', {
      perKg: format.money(perKg, currency),
      minimum: format.money(minimum, currency),
    }),
  });
}
