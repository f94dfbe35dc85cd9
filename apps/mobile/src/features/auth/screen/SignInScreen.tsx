import { credentials } from '@drumbun/shared/contracts/auth';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { homeOf, sectionAt } from '../../../navigation/sections';
import { useServices } from '../../../services/Services';
import { useSessionUser } from '../../../store/session';
import { ResetSheet } from '../components/ResetSheet';
import { SignInView } from './SignInView';

export function SignInScreen() {
  const { api, WebPage } = useServices();
  const user = useSessionUser();
  const { next } = useLocalSearchParams();
  const [resetting, setResetting] = useState(false);
  const form = useSchemaForm(credentials, { email: '', password: '' }, (values) =>
    api.signIn(values),
  );

  if (user)
    return (
      <Redirect
        href={
          typeof next === 'string' && next.startsWith('/') && sectionAt(next)
            ? next
            : homeOf(user.role)
        }
      />
    );
  return (
    <>
      <SignInView
        form={form}
        onForgot={() => setResetting(true)}
        onCreateCompany={() => router.push(WebPage ? '/create-company' : '/sign-up')}
      />
      {resetting && (
        <ResetSheet email={form.getValues('email')} onClose={() => setResetting(false)} />
      )}
    </>
  );
}
