import { newUser, usersApi } from '@drumbun/shared/contracts/users';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSheet } from '../../../components/form/FormSheet';
import { NewPasswordField } from '../../../components/form/NewPasswordField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Checkbox } from '../../../components/ui/Checkbox';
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
      {!inviting && <NewPasswordField form={form} label={t('password')} hint={t('passwordHint')} />}
    </FormSheet>
  );
}
