import type { Credentials } from '@drumbun/shared/contracts/auth';
import { Bound } from '../../../components/form/Bound';
import { FormError } from '../../../components/form/FormError';
import type { SchemaForm } from '../../../components/form/useSchemaForm';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { TextField } from '../../../components/ui/TextField';
import { DoorPage } from '../components/DoorPage';
import { useAuthText } from '../text';

export function SignInView({ form }: { form: SchemaForm<Credentials, Credentials> }) {
  const t = useAuthText();
  return (
    <DoorPage>
      <Card gap="lg">
        <Bound form={form} name="email">
          {(field) => (
            <TextField
              {...field}
              label={t('email')}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              onSubmitEditing={() => form.setFocus('password')}
            />
          )}
        </Bound>
        <Bound form={form} name="password">
          {(field) => (
            <TextField
              {...field}
              label={t('password')}
              secureTextEntry
              autoComplete="current-password"
              autoCapitalize="none"
              onSubmitEditing={form.submit}
            />
          )}
        </Bound>
        <FormError form={form} />
        <Button main label={t('signIn')} onPress={form.submit} />
      </Card>
    </DoorPage>
  );
}
