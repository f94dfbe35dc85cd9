import { newPassword, usersApi, type User } from '@drumbun/shared/contracts/users';
import { FormSheet } from '../../../components/form/FormSheet';
import { NewPasswordField } from '../../../components/form/NewPasswordField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { usePeopleText } from '../text';

export function SetPasswordSheet({ person, onClose }: { person: User; onClose(): void }) {
  const t = usePeopleText();
  const send = useSend();
  const toast = useToast();
  const form = useSchemaForm(newPassword, { password: '' }, async (body) => {
    await send(usersApi.setPassword, { params: { id: person.id }, body });
    toast(t('passwordSet'));
    onClose();
  });
  return (
    <FormSheet title={person.name} form={form} submitLabel={t('setPassword')} onClose={onClose}>
      <NewPasswordField form={form} label={t('password')} hint={t('passwordHint')} />
    </FormSheet>
  );
}
