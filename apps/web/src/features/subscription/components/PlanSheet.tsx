import { Bound } from '@drumbun/mobile/src/components/form/Bound';
import { FormSheet } from '@drumbun/mobile/src/components/form/FormSheet';
import { useSchemaForm } from '@drumbun/mobile/src/components/form/useSchemaForm';
import { Chips } from '@drumbun/mobile/src/components/ui/Chips';
import { Field } from '@drumbun/mobile/src/components/ui/Field';
import { TextField } from '@drumbun/mobile/src/components/ui/TextField';
import { useFormat } from '@drumbun/mobile/src/i18n/useFormat';
import { newId } from '@drumbun/mobile/src/services/newId';
import { useSend } from '@drumbun/mobile/src/store/queries';
import {
  newPaymentRequest,
  subscriptionApi,
  type Billing,
  type PaymentRequest,
  type SubscriptionPlan,
} from '@drumbun/shared/contracts/subscription';
import { fromMinor, toMinor } from '@drumbun/shared/rules/money';
import { useState } from 'react';
import { useSubscriptionText } from '../text';

const PERIODS = [1, 3, 6, 12];
const NO_BILLING = { legalName: '', taxId: '', address: '' };

interface Props {
  plan: SubscriptionPlan;
  /** As on the last request. */
  billing?: Billing;
  onIssued(request: PaymentRequest): void;
  onClose(): void;
}

export function PlanSheet({ plan, billing = NO_BILLING, onIssued, onClose }: Props) {
  const t = useSubscriptionText();
  const format = useFormat();
  const send = useSend();
  const [id] = useState(newId);
  const form = useSchemaForm(
    newPaymentRequest,
    { id, planName: plan.name, months: 1, billing },
    (body) => send(subscriptionApi.request, { body }).then(onIssued).then(onClose),
  );
  const totalFor = (months: number) =>
    format.money(fromMinor(toMinor(plan.monthlyPrice) * months), plan.currency);

  return (
    <FormSheet title={plan.name} form={form} submitLabel={t('request')} onClose={onClose}>
      <Bound form={form} name="months">
        {(field) => (
          <Field label={t('period')} hint={t('total', { amount: totalFor(field.value) })}>
            <Chips
              {...field}
              label={t('period')}
              options={PERIODS.map((count) => ({ value: count, label: t('months', { count }) }))}
            />
          </Field>
        )}
      </Bound>
      {(['legalName', 'taxId', 'address'] as const).map((name) => (
        <Bound key={name} form={form} name={`billing.${name}`}>
          {(field) => <TextField {...field} label={t(name)} />}
        </Bound>
      ))}
    </FormSheet>
  );
}
