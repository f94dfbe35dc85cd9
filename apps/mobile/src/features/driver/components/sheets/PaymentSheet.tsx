import { useWatch } from 'react-hook-form';
import { CurrencyField } from '../../../../components/CurrencyField';
import { Bound } from '../../../../components/form/Bound';
import { FormSheet } from '../../../../components/form/FormSheet';
import { Checkbox } from '../../../../components/ui/Checkbox';
import { ChipsField } from '../../../../components/ui/ChipsField';
import { Confirm } from '../../../../components/ui/Confirm';
import { NumberField } from '../../../../components/ui/NumberField';
import { useFormat } from '../../../../i18n/useFormat';
import { useOptions } from '../../../../i18n/useOptions';
import { usePaymentForm } from '../../hooks/usePaymentForm';
import { useVisitText } from '../../text/visit';
import type { JobSheetProps } from './props';

export function PaymentSheet({ job, onClose }: JobSheetProps) {
  const t = useVisitText();
  const { methods } = useOptions();
  const format = useFormat();
  const { form, owed, question } = usePaymentForm(job, onClose);
  const sum = format.money(owed, job.order.currency);
  const isForeign = useWatch({ control: form.control, name: 'currency' }) !== job.order.currency;

  return (
    <FormSheet title={t('payment')} form={form} onClose={onClose}>
      <Bound form={form} name="amount">
        {(field) => <NumberField {...field} label={t('amount')} hint={t('owed', { sum })} />}
      </Bound>
      <Bound form={form} name="currency">
        {(field) => <CurrencyField {...field} />}
      </Bound>
      {isForeign && owed > 0 && (
        <Bound form={form} name="settlesAll">
          {(field) => <Checkbox {...field} label={t('settlesAll', { sum })} />}
        </Bound>
      )}
      <Bound form={form} name="method">
        {(field) => <ChipsField {...field} label={t('paidHow')} options={methods} />}
      </Bound>
      {question && (
        <Confirm
          tone="warning"
          title={t('confirmTitle', {
            sum: format.money(question.sum.amount, question.sum.currency),
          })}
          body={t(isForeign ? 'confirmCurrency' : 'confirmMore', { owed: sum })}
          confirmLabel={t('confirm')}
          onConfirm={question.onConfirm}
          onClose={question.onClose}
        />
      )}
    </FormSheet>
  );
}
