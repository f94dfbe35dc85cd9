import { Bound } from '@drumbun/mobile/src/components/form/Bound';
import { FormError } from '@drumbun/mobile/src/components/form/FormError';
import { NewPasswordField } from '@drumbun/mobile/src/components/form/NewPasswordField';
import { useSchemaForm } from '@drumbun/mobile/src/components/form/useSchemaForm';
import { Button } from '@drumbun/mobile/src/components/ui/Button';
import { Card } from '@drumbun/mobile/src/components/ui/Card';
import { EmailField, TextField } from '@drumbun/mobile/src/components/ui/TextField';
import { DoorPage } from '@drumbun/mobile/src/features/auth/components/DoorPage';
import { i18n, useLanguage } from '@drumbun/mobile/src/i18n/i18n';
import { useServices } from '@drumbun/mobile/src/services/Services';
import { useSessionUser } from '@drumbun/mobile/src/store/session';
import { authApi, signUp } from '@drumbun/shared/contracts/auth';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useAccountText } from '../text';

export function SignUpScreen() {
  const t = useAccountText();
  const language = useLanguage();
  const { lang } = useLocalSearchParams();
  const { api } = useServices();
  const form = useSchemaForm(
    signUp,
    { company: '', name: '', email: '', password: '' },
    async (body) => {
      await api.call(authApi.signUp, { body: { ...body, language, useCookie: true } });
      await api.signIn(body);
    },
  );

  // The language that the visitor chose on the front page.
  useEffect(() => {
    if (lang === 'ro' || lang === 'en') void i18n.changeLanguage(lang);
  }, [lang]);

  if (useSessionUser()) return <Redirect href="/" />;
  return (
    <DoorPage>
      <Card>
        <Bound form={form} name="company">
          {(field) => <TextField {...field} label={t('company')} autoComplete="organization" />}
        </Bound>
        <Bound form={form} name="name">
          {(field) => <TextField {...field} label={t('name')} autoComplete="name" />}
        </Bound>
        <Bound form={form} name="email">
          {(field) => <EmailField {...field} label={t('email')} />}
        </Bound>
        <NewPasswordField form={form} label={t('password')} hint={t('passwordHint')} />
        <FormError form={form} />
        <Button main label={t('signUp')} onPress={form.submit} />
      </Card>
      <Button plain label={t('haveAccount')} onPress={() => router.dismissTo('/sign-in')} />
    </DoorPage>
  );
}
