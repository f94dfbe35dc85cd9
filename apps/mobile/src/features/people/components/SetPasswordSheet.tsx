import { newPassword, usersApi, type User } from '@drumbun/shared/contracts/users';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { PasswordField } from '../../../components/ui/TextField';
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
      <Bound form={form} name="password">
        {(field) => (
          <PasswordField
            {...field}
            isNew
            label={t('password')}
            hint={t('passwordHint')}
            onSubmitEditing={form.submit}
          />
        )}
      </Bound>
    </FormSheet>
  );
}
