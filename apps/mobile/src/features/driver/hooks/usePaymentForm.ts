import { newPayment } from '@drumbun/shared/contracts/payments';
import { because } from '@drumbun/shared/errors/catalogue';
import { needsConfirmation } from '@drumbun/shared/rules/owed';
import { useState } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useEnqueue } from '../../../store/queue';
import { paymentItem } from '../model/items';
import { owedAt } from '../model/money';
import type { Job } from '../model/visits';

const paymentFields = newPayment
  .pick({ amount: true, currency: true, method: true })
  .extend({ settlesAll: z.boolean() })
  .refine(({ amount, method }) => amount > 0 || method === 'free', {
    ...because('REQUIRED'),
    path: ['amount'],
  });
type Typed = z.infer<typeof paymentFields>;

export function usePaymentForm(job: Job, onDone: () => void) {
  const common = useCommonText();
  const format = useFormat();
  const enqueue = useEnqueue();
  const [doubtful, setDoubtful] = useState<Typed>();
  const { order, stop } = job;
  const owed = owedAt(job);

  async function record({ settlesAll, ...offer }: Typed, confirmed?: true) {
    // Currencies are never converted, so the driver says what the other one stands for.
    const covers = offer.currency !== order.currency && settlesAll ? owed : undefined;
    await enqueue(
      [paymentItem(job, { ...offer, covers, confirmed })],
      `${common(`method.${offer.method}`)} · ${format.money(offer.amount, offer.currency)}`,
    );
    onDone();
  }

  const form = useSchemaForm(
    paymentFields,
    {
      amount: owed,
      currency: order.currency,
      method: order.paymentMethod === 'transfer' ? 'transfer' : 'cash',
      settlesAll: true,
    },
    (typed) =>
      stop.side && needsConfirmation(order, order.payments, stop.side, { ...typed, owedSeen: owed })
        ? setDoubtful(typed)
        : record(typed),
  );

  return {
    form,
    owed,
    question: doubtful && {
      sum: doubtful,
      onConfirm: () => record(doubtful, true),
      onClose: () => setDoubtful(undefined),
    },
  };
}
