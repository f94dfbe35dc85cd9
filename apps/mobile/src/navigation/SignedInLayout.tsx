import { authApi } from '@drumbun/shared/contracts/auth';
import type { User } from '@drumbun/shared/contracts/users';
import { Redirect, Stack, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { DriverBackground } from '../features/driver/components/DriverBackground';
import { PushListener } from '../features/messages/components/PushListener';
import { isOthersPage } from '../features/settings/model/menu';
import { useRead } from '../store/queries';
import { sessionSlice, UserContext, useSessionUser } from '../store/session';
import { useLiveUpdates } from '../store/useLiveUpdates';
import { useIsDesk } from '../theme/useIsDesk';
import { homeOf, isFirstScreen, sectionAt } from './sections';
import { SideRail } from './SideRail';
import { TabBar } from './TabBar';

export function SignedInLayout() {
  const user = useSessionUser();
  const pathname = usePathname();
  // Someone who followed a link while signed out is taken there after signing in.
  const [params] = useState(!user && sectionAt(pathname) ? { next: pathname } : {});
  return user ? (
    <Shell key={user.id} user={user} />
  ) : (
    <Redirect href={{ pathname: '/sign-in', params }} />
  );
}

function Shell({ user }: { user: User }) {
  const isDesk = useIsDesk();
  const pathname = usePathname();
  const section = sectionAt(pathname);
  useLiveUpdates(user.role !== 'driver');
  useFreshProfile();

  return (
    <UserContext value={user}>
      <View style={styles.shell}>
        {isDesk && <SideRail />}
        <View role="main" style={styles.screens}>
          <Stack screenOptions={{ headerShown: false }} />
        </View>
        {!isDesk && isFirstScreen(pathname) && <TabBar />}
      </View>
      {section && !section.roles.includes(user.role) && <Redirect href={homeOf(user.role)} />}
      {isOthersPage(user.role, pathname) && <Redirect href="/settings" />}
      <DriverBackground />
      <PushListener />
    </UserContext>
  );
}

/** A new name, role or language applies without signing in again. */
function useFreshProfile() {
  const dispatch = useDispatch();
  const { data: profile } = useRead(authApi.me, {});
  useEffect(() => {
    if (profile) dispatch(sessionSlice.actions.userChanged(profile));
  }, [dispatch, profile]);
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
