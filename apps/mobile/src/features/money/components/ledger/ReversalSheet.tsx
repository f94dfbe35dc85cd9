import { paymentsApi, reversalFields, type Payment } from '@drumbun/shared/contracts/payments';
import { Bound } from '../../../../components/form/Bound';
import { FormSheet } from '../../../../components/form/FormSheet';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { Text } from '../../../../components/ui/Text';
import { TextField } from '../../../../components/ui/TextField';
import { useFormat } from '../../../../i18n/useFormat';
import { newId } from '../../../../services/newId';
import { useSend } from '../../../../store/queries';
import { usePaymentText } from '../../text/payments';

export function ReversalSheet({ payment, onClose }: { payment: Payment; onClose(): void }) {
  const t = usePaymentText();
  const format = useFormat();
  const send = useSend();
  const form = useSchemaForm(reversalFields, { id: newId(), note: '' }, (body) =>
    send(paymentsApi.reverse, { params: { id: payment.id }, body }).then(onClose),
  );

  return (
    <FormSheet title={t('reversal')} submitLabel={t('reverse')} form={form} onClose={onClose}>
      <Text muted>
        {t('reverseBody', { amount: format.money(payment.amount, payment.currency) })}
      </Text>
      <Bound form={form} name="note">
        {(field) => <TextField {...field} label={t('reason')} onSubmitEditing={form.submit} />}
      </Bound>
    </FormSheet>
  );
}
