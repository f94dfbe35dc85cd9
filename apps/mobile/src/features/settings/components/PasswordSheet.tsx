import { passwordChange, usersApi } from '@drumbun/shared/contracts/users';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { NewPasswordField } from '../../../components/form/NewPasswordField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { PasswordField } from '../../../components/ui/TextField';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { useSettingsText } from '../text';

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const t = useSettingsText();
  const send = useSend();
  const toast = useToast();
  const form = useSchemaForm(
    passwordChange,
    { currentPassword: '', password: '' },
    async (body) => {
      await send(usersApi.changePassword, { body });
      toast(t('passwordChanged'));
      onClose();
    },
  );
  return (
    <FormSheet title={t('changePassword')} form={form} onClose={onClose}>
      <Bound form={form} name="currentPassword">
        {(field) => <PasswordField {...field} label={t('currentPassword')} />}
      </Bound>
      <NewPasswordField form={form} label={t('newPassword')} hint={t('passwordHint')} />
    </FormSheet>
  );
}
