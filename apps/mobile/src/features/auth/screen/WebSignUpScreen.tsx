import { Redirect } from 'expo-router';
import { Screen } from '../../../components/ui/Screen';
import { useServices } from '../../../services/Services';
import { useAuthText } from '../text';

/** Companies are created only on the web, which the phone shows in its in-app browser. */
export function WebSignUpScreen() {
  const t = useAuthText();
  const { api, WebPage } = useServices();
  if (!WebPage) return <Redirect href="/sign-up" />;
  return (
    <Screen title={t('createCompany')} back="/sign-in" scroll={false}>
      <WebPage url={`${api.url}/app/sign-up`} />
    </Screen>
  );
}
