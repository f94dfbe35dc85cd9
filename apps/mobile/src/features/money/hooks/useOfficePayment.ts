import type { Side } from '@drumbun/shared/contracts/common';
import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { newPayment, paymentsApi } from '@drumbun/shared/contracts/payments';
import { likelyPayer, needsConfirmation, owedBy } from '@drumbun/shared/rules/owed';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { newId } from '../../../services/newId';
import { useSend } from '../../../store/queries';

const fields = newPayment.omit({ recordedAt: true }).extend({
  amount: newPayment.shape.amount.min(0.01),
  covers: newPayment.shape.covers.nullable(),
});

export function useOfficePayment(order: OrderDetail, onDone: () => void) {
  const send = useSend();
  const owed = (side: Side) => owedBy(order, order.payments, side);
  const payer = likelyPayer(order, order.payments);

  const form = useSchemaForm(
    fields,
    {
      id: newId(),
      orderId: order.id,
      routeId: null,
      paidBy: payer,
      amount: owed(payer) || undefined,
      covers: owed(payer),
      currency: order.currency,
      method: order.paymentMethod === 'transfer' ? 'transfer' : 'cash',
      confirmed: false,
      note: '',
    },
    async ({ covers, ...payment }) => {
      const recordedAt = new Date().toISOString();
      const terms =
        payment.method === 'free' ? { currency: order.currency } : { covers: covers ?? undefined };
      await send(paymentsApi.record, { body: { ...payment, ...terms, recordedAt } });
      onDone();
    },
  );
  const { paidBy = payer, amount, currency, method } = form.watch();

  return {
    form,
    owed: owed(paidBy),
    isFree: method === 'free',
    isForeign: method !== 'free' && currency !== order.currency,
    mustConfirm: needsConfirmation(order, order.payments, paidBy, { amount, currency, method }),
    choosePayer(side: Side) {
      form.setValue('paidBy', side);
      form.setValue('covers', owed(side));
      if (!amount || amount === owed(paidBy)) form.setValue('amount', owed(side));
    },
  };
}
