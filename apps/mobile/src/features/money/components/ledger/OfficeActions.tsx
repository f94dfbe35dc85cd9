import { paymentsApi, type Payment } from '@drumbun/shared/contracts/payments';
import { stands } from '@drumbun/shared/rules/ledger';
import { useState } from 'react';
import { Button } from '../../../../components/ui/Button';
import { Checkbox } from '../../../../components/ui/Checkbox';
import { Column } from '../../../../components/ui/Layout';
import { useAction } from '../../../../components/ui/useAction';
import { useSend } from '../../../../store/queries';
import { usePaymentText } from '../../text/payments';
import { ReversalSheet } from './ReversalSheet';

/** All that can be done to a payment, which is never edited. */
export function OfficeActions({ payment }: { payment: Payment }) {
  const t = usePaymentText();
  const send = useSend();
  const [reversing, setReversing] = useState(false);
  const { id, clearedAt, paidOverAt } = payment;

  const clear = useAction(() =>
    send(paymentsApi.clear, { params: { id }, body: { cleared: !clearedAt } }),
  );
  const payOver = useAction(() =>
    send(paymentsApi.payOver, { body: { paymentIds: [id], paidOver: !paidOverAt } }),
  );

  return (
    <Column gap="none">
      {stands(payment) && payment.method === 'transfer' && (
        <Checkbox label={t('cleared')} value={!!clearedAt} onChange={clear.run} />
      )}
      {(stands(payment) || !!paidOverAt) && payment.cod !== 0 && (
        <Checkbox label={t('paidOver')} value={!!paidOverAt} onChange={payOver.run} />
      )}
      {stands(payment) && (
        <Button plain tone="urgent" label={t('reverse')} onPress={() => setReversing(true)} />
      )}
      {reversing && <ReversalSheet payment={payment} onClose={() => setReversing(false)} />}
    </Column>
  );
}
