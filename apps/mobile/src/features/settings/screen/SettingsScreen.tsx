import { usersApi } from '@drumbun/shared/contracts/users';
import { router } from 'expo-router';
import { useState } from 'react';
import { Confirm } from '../../../components/ui/Confirm';
import { useServices } from '../../../services/Services';
import { useSend } from '../../../store/queries';
import { useCompany, useUser } from '../../../store/session';
import { PasswordSheet } from '../components/PasswordSheet';
import { ProfileSheet } from '../components/ProfileSheet';
import { ProfileSummary } from '../components/ProfileSummary';
import { menuFor } from '../model/menu';
import { useSettingsText } from '../text';
import { SettingsView } from './SettingsView';

export function SettingsScreen() {
  const t = useSettingsText();
  const user = useUser();
  const company = useCompany();
  const send = useSend();
  const { api, WebPage } = useServices();
  const [sheet, setSheet] = useState<'profile' | 'password' | 'signOut'>();
  const close = () => setSheet(undefined);

  return (
    <>
      <SettingsView
        profile={
          <ProfileSummary
            user={user}
            companyName={company?.name}
            onEdit={() => setSheet('profile')}
            onLanguage={(language) => send(usersApi.updateProfile, { body: { language } })}
          />
        }
        menu={menuFor(user.role, WebPage === null)}
        onOpen={(page) => router.push(`/settings/${page}`)}
        onChangePassword={() => setSheet('password')}
        onSignOut={() => setSheet('signOut')}
      />
      {sheet === 'profile' && <ProfileSheet user={user} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'signOut' && (
        <Confirm
          title={t('signOutTitle')}
          body={t('signOutBody')}
          confirmLabel={t('signOut')}
          onConfirm={() => api.signOut()}
          onClose={close}
        />
      )}
    </>
  );
}
