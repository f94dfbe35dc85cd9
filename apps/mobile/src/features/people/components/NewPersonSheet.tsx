import { newUser, usersApi } from '@drumbun/shared/contracts/users';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Checkbox } from '../../../components/ui/Checkbox';
import { PasswordField } from '../../../components/ui/TextField';
import { newId } from '../../../services/newId';
import { useSend } from '../../../store/queries';
import { useToast } from '../../../store/toast';
import { usePeopleText } from '../text';
import { PersonFields } from './PersonFields';

export function NewPersonSheet({ canInvite, onClose }: { canInvite: boolean; onClose(): void }) {
  const t = usePeopleText();
  const send = useSend();
  const toast = useToast();
  const [id] = useState(newId);
  const [inviting, setInviting] = useState(canInvite);

  const form = useSchemaForm(
    newUser,
    { role: 'driver', name: '', email: '', phone: '', ...(!canInvite && { password: '' }) },
    async (body) => {
      const { invited, email } = await send(usersApi.create, { body: { ...body, id } });
      if (invited) toast(t('invitationSent', { email }));
      onClose();
    },
  );

  function chooseInviting(invite: boolean) {
    setInviting(invite);
    if (invite) form.unregister('password');
    else form.setValue('password', '');
  }

  return (
    <FormSheet title={t('add')} form={form} onClose={onClose}>
      <FormProvider {...form}>
        <PersonFields />
      </FormProvider>
      {canInvite && (
        <Checkbox label={t('inviteByEmail')} value={inviting} onChange={chooseInviting} />
      )}
      {!inviting && (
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
      )}
    </FormSheet>
  );
}
