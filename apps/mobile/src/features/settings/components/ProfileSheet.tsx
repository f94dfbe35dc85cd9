import { profileChanges, usersApi, type User } from '@drumbun/shared/contracts/users';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { TextField } from '../../../components/ui/TextField';
import { useSend } from '../../../store/queries';
import { useSettingsText } from '../text';

export function ProfileSheet({ user: { name, phone }, onClose }: { user: User; onClose(): void }) {
  const t = useSettingsText();
  const send = useSend();
  const form = useSchemaForm(profileChanges, { name, phone }, (body) =>
    send(usersApi.updateProfile, { body }).then(onClose),
  );
  return (
    <FormSheet title={t('editProfile')} form={form} onClose={onClose}>
      <Bound form={form} name="name">
        {(field) => <TextField {...field} label={t('name')} autoComplete="name" />}
      </Bound>
      <Bound form={form} name="phone">
        {(field) => (
          <TextField {...field} label={t('phone')} inputMode="tel" onSubmitEditing={form.submit} />
        )}
      </Bound>
    </FormSheet>
  );
}
