import { commissionApi, rateChange, type RateChange } from '@drumbun/shared/contracts/commission';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { DateField } from '../../../components/ui/DateField';
import { NumberField } from '../../../components/ui/NumberField';
import { useSend } from '../../../store/queries';
import { useCommissionText } from '../text';

export interface RateDraft {
  title: string;
  rate: RateChange;
}

export function RateSheet({ title, rate, onClose }: RateDraft & { onClose(): void }) {
  const t = useCommissionText();
  const send = useSend();
  const form = useSchemaForm(rateChange, rate, (body) =>
    send(commissionApi.set, { body }).then(onClose),
  );

  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <Bound form={form} name="pct">
        {(field) => (
          <NumberField
            {...field}
            label={t('pct')}
            hint={rate.driverId ? t('blankHint') : undefined}
            onSubmitEditing={form.submit}
          />
        )}
      </Bound>
      <Bound form={form} name="since">
        {({ value = '', ...field }) => (
          <DateField
            {...field}
            value={value}
            mode="date"
            label={t('since')}
            hint={t('sinceHint')}
          />
        )}
      </Bound>
    </FormSheet>
  );
}
