import type { Order } from '@drumbun/shared/contracts/order';
import { ordersApi, staleEdit, type StaleEdit } from '@drumbun/shared/contracts/orders';
import { AppError } from '@drumbun/shared/errors/app-error';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Banner } from '../../../components/ui/Banner';
import { goBack } from '../../../navigation/goBack';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { useFieldNames } from '../../order-detail/hooks/useFieldNames';
import { WithOrder } from '../components/WithOrder';
import { keepingTyped } from '../model/merge';
import { bodyOf, orderForm, valuesOf, type OrderForm } from '../model/values';
import { useOrderFormText } from '../text';
import { OrderFormView } from './OrderFormView';

export function EditOrderScreen() {
  const t = useOrderFormText();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithOrder id={id} title={t('editTitle')}>
      {(order) => <EditOrder order={order} />}
    </WithOrder>
  );
}

function EditOrder({ order }: { order: Order }) {
  const t = useOrderFormText();
  const fieldNames = useFieldNames();
  const send = useSend();
  const toast = useToast();
  // The order refreshes by itself; an edit is made against the version that filled the form.
  const [opened] = useState(order);
  const [missed, setMissed] = useState<StaleEdit>();
  const [saved, setSaved] = useState(false);
  const seen = missed?.current ?? opened;
  const { id, awb, version } = seen;

  const form: OrderForm = useSchemaForm(orderForm, valuesOf(opened), async (values) => {
    try {
      await send(ordersApi.edit, { params: { id }, body: { ...bodyOf(values), version } });
      toast(t('saved', { awb }));
      setSaved(true);
    } catch (error) {
      if (!(error instanceof AppError) || error.code !== 'STALE_ORDER') throw error;
      const stale = staleEdit.parse(error.details);
      form.reset(keepingTyped(valuesOf(seen), form.getValues(), valuesOf(stale.current)), {
        keepDefaultValues: true,
      });
      setMissed(stale);
    }
  });
  useEffect(() => {
    if (saved) goBack(`/orders/${id}`);
  }, [saved, id]);

  const notice = missed && (
    <Banner
      tone="urgent"
      text={t('stale', { names: missed.changedBy.join(', '), fields: fieldNames(missed.changed) })}
    />
  );
  return (
    <OrderFormView title={t('editTitle')} order={seen} form={form} saved={saved} notice={notice} />
  );
}
