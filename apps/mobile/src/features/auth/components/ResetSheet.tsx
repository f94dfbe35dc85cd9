import { linksApi, resetRequest } from '@drumbun/shared/contracts/account';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { EmailField } from '../../../components/ui/TextField';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { useAuthText } from '../text';

export function ResetSheet({ email, onClose }: { email: string; onClose(): void }) {
  const t = useAuthText();
  const send = useSend();
  const toast = useToast();
  const form = useSchemaForm(resetRequest, { email }, async (body) => {
    await send(linksApi.requestReset, { body });
    toast(t('linkSent'));
    onClose();
  });
  return (
    <FormSheet title={t('resetTitle')} form={form} submitLabel={t('sendLink')} onClose={onClose}>
      <Bound form={form} name="email">
        {(field) => (
          <EmailField
            {...field}
            label={t('email')}
            hint={t('resetHint')}
            onSubmitEditing={form.submit}
          />
        )}
      </Bound>
    </FormSheet>
  );
}
