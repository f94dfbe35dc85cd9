import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import medium from '../../assets/fonts/Pretendard-Medium.otf';
import semiBold from '../../assets/fonts/Pretendard-SemiBold.otf';
import { ToastHost } from '../components/ui/ToastHost';
import { i18n } from '../i18n/i18n';
import { useSessionUser } from '../store/session';
import { fonts } from '../theme/theme';
import { WaitingScreen } from './WaitingScreen';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [fontsLoaded, fontError] = useFonts({ [fonts.medium]: medium, [fonts.semiBold]: semiBold });
  const user = useSessionUser();
  const language = user?.language ?? (getLocales()[0].languageCode === 'ro' ? 'ro' : 'en');
  const ready = (fontsLoaded || fontError !== null) && user !== undefined;

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return <WaitingScreen />;
  return (
    <>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  );
}
