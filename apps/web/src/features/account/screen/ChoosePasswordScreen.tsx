import { FormError } from '@drumbun/mobile/src/components/form/FormError';
import { NewPasswordField } from '@drumbun/mobile/src/components/form/NewPasswordField';
import { useSchemaForm } from '@drumbun/mobile/src/components/form/useSchemaForm';
import { Button } from '@drumbun/mobile/src/components/ui/Button';
import { Card } from '@drumbun/mobile/src/components/ui/Card';
import { DoorPage } from '@drumbun/mobile/src/features/auth/components/DoorPage';
import { useServices } from '@drumbun/mobile/src/services/Services';
import { linksApi } from '@drumbun/shared/contracts/account';
import { newPassword } from '@drumbun/shared/contracts/users';
import { router, useLocalSearchParams } from 'expo-router';
import { useAccountText } from '../text';

/** Where an invitation or a password reset leads. */
export function ChoosePasswordScreen() {
  const t = useAccountText();
  const { api } = useServices();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const form = useSchemaForm(newPassword, { password: '' }, async ({ password }) => {
    const { email } = await api.call(linksApi.choosePassword, { body: { token, password } });
    await api.signIn({ email, password });
    router.replace('/');
  });

  return (
    <DoorPage>
      <Card title={t('choosePassword')}>
        <NewPasswordField form={form} label={t('password')} hint={t('passwordHint')} />
        <FormError form={form} />
        <Button main label={t('saveAndEnter')} onPress={form.submit} />
      </Card>
      <Button plain label={t('haveAccount')} onPress={() => router.replace('/sign-in')} />
    </DoorPage>
  );
}
