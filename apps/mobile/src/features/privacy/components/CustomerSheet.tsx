import { customerKey } from '@drumbun/shared/contracts/privacy';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Banner } from '../../../components/ui/Banner';
import { TextField } from '../../../components/ui/TextField';
import { usePrivacyText } from '../text';

interface Props {
  task: 'exportCustomer' | 'eraseCustomer';
  submitLabel: string;
  onSubmit(phone: string): Promise<unknown>;
  onClose(): void;
}

export function CustomerSheet({ task, submitLabel, onSubmit, onClose }: Props) {
  const t = usePrivacyText();
  const form = useSchemaForm(customerKey, { phone: '' }, ({ phone }) =>
    onSubmit(phone).then(onClose),
  );
  return (
    <FormSheet
      destructive={task === 'eraseCustomer'}
      title={t(task)}
      form={form}
      submitLabel={submitLabel}
      onClose={onClose}
    >
      <Banner tone={task === 'eraseCustomer' ? 'warning' : 'quiet'} text={t(`${task}Hint`)} />
      <Bound form={form} name="phone">
        {(field) => <TextField {...field} label={t('phone')} inputMode="tel" />}
      </Bound>
    </FormSheet>
  );
}
