import type { Credentials } from '@drumbun/shared/contracts/auth';
import { Bound } from '../../../components/form/Bound';
import { FormError } from '../../../components/form/FormError';
import type { SchemaForm } from '../../../components/form/useSchemaForm';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmailField, PasswordField } from '../../../components/ui/TextField';
import { DoorPage } from '../components/DoorPage';
import { useAuthText } from '../text';

interface Props {
  form: SchemaForm<Credentials, Credentials>;
  onForgot(): void;
  onCreateCompany(): void;
}

export function SignInView({ form, onForgot, onCreateCompany }: Props) {
  const t = useAuthText();
  return (
    <DoorPage>
      <Card>
        <Bound form={form} name="email">
          {(field) => (
            <EmailField
              {...field}
              label={t('email')}
              onSubmitEditing={() => form.setFocus('password')}
            />
          )}
        </Bound>
        <Bound form={form} name="password">
          {(field) => (
            <PasswordField {...field} label={t('password')} onSubmitEditing={form.submit} />
          )}
        </Bound>
        <FormError form={form} />
        <Button main label={t('signIn')} onPress={form.submit} />
        <Button plain tone="quiet" label={t('forgot')} onPress={onForgot} />
      </Card>
      <Button label={t('createCompany')} onPress={onCreateCompany} />
    </DoorPage>
  );
}
