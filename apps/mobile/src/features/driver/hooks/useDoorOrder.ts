import type { Point } from '@drumbun/shared/contracts/common';
import { weightOf } from '@drumbun/shared/rules/parcels';
import { priceFor, rateFor } from '@drumbun/shared/rules/tariff';
import { useEffect, useState } from 'react';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useServices } from '../../../services/Services';
import { useCopy } from '../../../store/offline';
import { useEnqueue } from '../../../store/queue';
import { BLANK_ORDER, blankParty, bodyOf, orderForm } from '../../order-form/model/values';
import { doorOrderItem } from '../model/items';
import { precisePosition } from '../model/precisePosition';
import { laneFrom } from '../model/visits';
import type { WorkedRoute } from '../model/workedRoute';
import { useRouteText } from '../text/route';

export function useDoorOrder(route: WorkedRoute) {
  const t = useRouteText();
  const enqueue = useEnqueue();
  const { locator } = useServices();
  const tariffs = useCopy()?.tariffs ?? [];
  const [here, setHere] = useState<Point>();
  const [atSender, setAtSender] = useState(true);
  const [saved, setSaved] = useState(false);

  // Without a position, the server looks the typed address up.
  useEffect(
    () => void precisePosition(locator, { ask: false }).then(setHere, () => undefined),
    [locator],
  );

  const lane = laneFrom(route);
  const parties = lane && { sender: blankParty(lane.from), recipient: blankParty(lane.to) };
  const form = useSchemaForm(orderForm, { ...BLANK_ORDER, ...parties }, async (values) => {
    const { sender, recipient, currency, parcels, price } = values;
    const countries = { fromCountry: sender.country, toCountry: recipient.country };
    const rate = rateFor(tariffs, { ...countries, currency });
    const order = {
      ...bodyOf(values),
      sender: atSender && sender.lat == null ? { ...sender, ...here } : sender,
      // What the customer was told stands, even if the tariff changes before the sync.
      price: price ?? (rate && priceFor(rate, weightOf(parcels))),
    };
    await enqueue([doorOrderItem(route, order)], `${t('newParcel')} · ${sender.name}`);
    setSaved(true);
  });

  return { form, saved, atSender: here && { value: atSender, onChange: setAtSender } };
}
