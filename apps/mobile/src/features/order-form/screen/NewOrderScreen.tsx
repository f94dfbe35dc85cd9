import type { PartyFields } from '@drumbun/shared/contracts/order';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { newId } from '../../../services/newId';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { DuplicateNotice } from '../components/DuplicateNotice';
import { Doubts } from '../components/OrderField';
import { PasteCard } from '../components/PasteCard';
import { WithOrder } from '../components/WithOrder';
import { usePastedMessage } from '../hooks/usePastedMessage';
import {
  BLANK_ORDER,
  bodyOf,
  orderForm,
  repeated,
  reversed,
  type OrderValues,
} from '../model/values';
import { useOrderFormText } from '../text';
import { OrderFormView } from './OrderFormView';

export function NewOrderScreen() {
  const t = useOrderFormText();
  const { repeat, reverse } = useLocalSearchParams<{ repeat?: string; reverse?: string }>();
  const earlierId = repeat ?? reverse;
  if (!earlierId) return <NewOrder initial={BLANK_ORDER} />;
  return (
    <WithOrder id={earlierId} title={t('newTitle')}>
      {(order) => <NewOrder initial={repeat ? repeated(order) : reversed(order)} />}
    </WithOrder>
  );
}

/** In an edit, null coordinates would forget a pin that the address has from earlier orders. */
const keepingPin = (party: PartyFields) => ({ ...party, lat: party.lat ?? undefined });

function NewOrder({ initial }: { initial: OrderValues }) {
  const t = useOrderFormText();
  const send = useSend();
  const toast = useToast();
  // One id for every try, so that a save whose answer was lost is not stored twice.
  const [id] = useState(newId);
  const tries = useRef(0);
  const [saved, setSaved] = useState(false);

  const form = useSchemaForm(orderForm, initial, async (values) => {
    const body = bodyOf(values);
    const isRetry = tries.current++ > 0;
    const { awb } = await send(ordersApi.create, { body: { ...body, id } });
    // The earlier try may be the one that was stored, without what has been typed since.
    if (isRetry) {
      const parties = { sender: keepingPin(body.sender), recipient: keepingPin(body.recipient) };
      await send(ordersApi.edit, { params: { id }, body: { ...body, ...parties } });
    }
    toast(t('saved', { awb }));
    setSaved(true);
  });
  const pasted = usePastedMessage(form);
  useEffect(() => {
    if (saved) router.dismissTo('/orders');
  }, [saved]);

  return (
    <Doubts value={pasted.doubts}>
      <OrderFormView
        title={t('newTitle')}
        form={form}
        saved={saved}
        top={<PasteCard {...pasted} />}
        notice={<DuplicateNotice form={form} ownId={id} />}
      />
    </Doubts>
  );
}
