import { userChanges, usersApi, type User } from '@drumbun/shared/contracts/users';
import { FormProvider } from 'react-hook-form';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useSend } from '../../../store/queries';
import { usePeopleText } from '../text';
import { PersonFields } from './PersonFields';

export function EditPersonSheet({ person, onClose }: { person: User; onClose(): void }) {
  const t = usePeopleText();
  const send = useSend();
  const { id, role, name, email, phone } = person;
  const form = useSchemaForm(userChanges, { role, name, email, phone }, (body) =>
    send(usersApi.update, { params: { id }, body }).then(onClose),
  );
  return (
    <FormSheet title={t('edit')} form={form} onClose={onClose}>
      <FormProvider {...form}>
        <PersonFields />
      </FormProvider>
    </FormSheet>
  );
}
