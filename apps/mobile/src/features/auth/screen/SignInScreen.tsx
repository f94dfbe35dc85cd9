import { credentials } from '@drumbun/shared/contracts/auth';
import { Redirect } from 'expo-router';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { homeOf } from '../../../navigation/sections';
import { useServices } from '../../../services/Services';
import { useSessionUser } from '../../../store/session';
import { SignInView } from './SignInView';

export function SignInScreen() {
  const { api } = useServices();
  const user = useSessionUser();
  const form = useSchemaForm(credentials, { email: '', password: '' }, (values) =>
    api.signIn(values),
  );

  return user ? <Redirect href={homeOf(user.role)} /> : <SignInView form={form} />;
}
