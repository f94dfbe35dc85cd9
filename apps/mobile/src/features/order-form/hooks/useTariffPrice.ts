import type { Order } from '@drumbun/shared/contracts/order';
import { tariffsApi } from '@drumbun/shared/contracts/tariffs';
import { rateAfterEdit } from '@drumbun/shared/rules/order-rate';
import { weightOf } from '@drumbun/shared/rules/parcels';
import { priceFor, rateFor } from '@drumbun/shared/rules/tariff';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useCopy } from '../../../store/offline';
import { useRead } from '../../../store/queries';
import { useUser } from '../../../store/session';
import { suggestCurrency } from '../model/currency';
import type { OrderForm } from '../model/values';

/** What the server will charge if no price is typed. A new order also takes its tariff's currency. */
export function useTariffPrice(
  { control, getValues, setValue }: OrderForm,
  order: Order | undefined,
) {
  // A driver prices by the copy on their phone, which needs no signal.
  const saved = useCopy()?.tariffs;
  const tariffs =
    useRead(tariffsApi.list, useUser().role === 'driver' ? null : {}).data ?? saved ?? [];
  const [fromCountry, toCountry, currency, parcels] = useWatch({
    control,
    name: ['sender.country', 'recipient.country', 'currency', 'parcels'],
  });
  const lane = { fromCountry, toCountry, currency };

  const [only, another] = tariffs.filter(
    (each) => each.fromCountry === fromCountry && each.toCountry === toCountry,
  );
  const usualCurrency = order || another ? undefined : only?.currency;
  useEffect(() => {
    if (usualCurrency) suggestCurrency({ getValues, setValue }, usualCurrency);
  }, [usualCurrency, getValues, setValue]);

  const todaysRate = rateFor(tariffs, lane);
  const rate = order ? rateAfterEdit(order, lane, todaysRate) : todaysRate;
  const kg = weightOf(parcels.map(({ weightKg }) => ({ weightKg: weightKg || 0 })));
  return { currency, tariff: rate && { ...rate, price: priceFor(rate, kg) } };
}
