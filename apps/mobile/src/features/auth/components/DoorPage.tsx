import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Layout';
import { Logo } from '../../../components/ui/Logo';
import { Page } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../theme/theme';
import { useAuthText } from '../text';

/** The frame of the pages seen before signing in. */
export function DoorPage({ children }: { children: ReactNode }) {
  const t = useAuthText();
  return (
    <Page>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column align="center">
          <Logo size={56} />
          <Text muted align="center">
            {t('tagline')}
          </Text>
        </Column>
        {children}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.xxl,
    padding: space.lg,
  },
});
