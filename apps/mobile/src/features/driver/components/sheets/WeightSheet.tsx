import { ordersApi } from '@drumbun/shared/contracts/orders';
import { reweighed, weightOf } from '@drumbun/shared/rules/parcels';
import { useWatch } from 'react-hook-form';
import { Bound } from '../../../../components/form/Bound';
import { FormSheet } from '../../../../components/form/FormSheet';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { NumberField } from '../../../../components/ui/NumberField';
import { Text } from '../../../../components/ui/Text';
import { useCommonText } from '../../../../i18n/common';
import { dotted } from '../../../../i18n/dotted';
import { useFormat } from '../../../../i18n/useFormat';
import { useEnqueue } from '../../../../store/queue';
import { weightItem } from '../../model/items';
import { useVisitText } from '../../text/visit';
import { AmountDue } from '../Sums';
import type { JobSheetProps } from './props';

const weights = ordersApi.reweigh.body.pick({ parcels: true });

export function WeightSheet({ job, onClose }: JobSheetProps) {
  const t = useVisitText();
  const common = useCommonText();
  const format = useFormat();
  const enqueue = useEnqueue();
  const { stop, order } = job;

  const form = useSchemaForm(weights, { parcels: order.parcels }, async ({ parcels }) => {
    await enqueue([weightItem(job, parcels)], `${order.awb} · ${format.kg(weightOf(parcels))}`);
    onClose();
  });
  const typed = weights.safeParse(useWatch({ control: form.control })).data;
  const weighed = { ...order, ...reweighed(order, typed?.parcels ?? []) };

  return (
    <FormSheet title={t('weight')} form={form} onClose={onClose}>
      {order.parcels.map(({ id, count, description }, index) => {
        const parcel = dotted([common('pieces', { count }), description]);
        return (
          <Bound key={id} form={form} name={`parcels.${index}.weightKg`}>
            {(field) => <NumberField {...field} label={t('weightOf', { parcel })} />}
          </Bound>
        );
      })}
      {order.payer !== stop.side && weighed.price > 0 && (
        <Text muted>
          {t('paidOnDelivery', { sum: format.money(weighed.price, order.currency) })}
        </Text>
      )}
      <AmountDue jobs={[{ stop, order: weighed }]} />
    </FormSheet>
  );
}
