import { orderEntryApi } from '@drumbun/shared/contracts/order-entry';
import { weightOf } from '@drumbun/shared/rules/parcels';
import { toE164 } from '@drumbun/shared/rules/phone';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/ui/Banner';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import type { OrderForm } from '../model/values';
import { useOrderFormText } from '../text';

export function DuplicateNotice({ form, ownId }: { form: OrderForm; ownId: string }) {
  const t = useOrderFormText();
  const format = useFormat();
  const [sender, recipient] = useWatch({
    control: form.control,
    name: ['sender.phone', 'recipient.phone'],
  }).map(toE164);
  const { data } = useRead(
    orderEntryApi.duplicates,
    sender && recipient ? { query: { sender, recipient } } : null,
  );
  const twin = data?.find(({ id }) => id !== ownId);
  if (!twin) return null;

  const facts = {
    awb: twin.awb,
    parcels: format.kg(weightOf(twin.parcels)),
    date: format.date(twin.createdAt),
  };
  return (
    <Banner
      tone="warning"
      text={t('duplicate', facts)}
      action={{ label: t('view'), onPress: () => router.push(`/orders/${twin.id}`) }}
    />
  );
}
