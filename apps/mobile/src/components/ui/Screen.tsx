import { LinearGradient } from 'expo-linear-gradient';
import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../i18n/common';
import { goBack } from '../../navigation/goBack';
import { colors, layout, space } from '../../theme/theme';
import { useIsDesk } from '../../theme/useIsDesk';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { TabTitle } from './TabTitle';
import { Text } from './Text';

/** The mint ground, clear of the status bar and the keyboard. */
export function Page({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.pageTop, colors.page]}
      locations={[0, 0.35]}
      style={[styles.fill, { paddingTop: top }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** The room to leave at the bottom, which on a section's first screen includes the tab bar. */
export function useBottomClearance(underTabBar: boolean) {
  const isDesk = useIsDesk();
  return useSafeAreaInsets().bottom + (underTabBar && !isDesk ? layout.tabBar + space.sm : 0);
}

interface Props {
  title: string;
  subtitle?: string;
  /** The parent screen. A section's first screen has none, and shows the tab bar. */
  back?: Href;
  actions?: ReactNode;
  /** Stays at the bottom, under the thumb. */
  footer?: ReactNode;
  /** Uses a desk's whole width instead of one column. */
  wide?: boolean;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  wide,
  scroll = true,
  children,
}: Props) {
  const common = useCommonText();
  const isDesk = useIsDesk();
  const clearance = useBottomClearance(!back);
  const column = [styles.column, isDesk && styles.deskColumn, !wide && styles.narrow];
  const contentClearance = footer ? 0 : clearance;

  return (
    <Page>
      <TabTitle title={title} />
      <Row style={[column, styles.header]}>
        {back && (
          <Button iconOnly icon={ArrowLeft} label={common('back')} onPress={() => goBack(back)} />
        )}
        <Column grow gap="none">
          <Text role="heading" variant={back && !isDesk ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" muted numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: contentClearance + space.xxl },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.content, styles.fill, { paddingBottom: contentClearance }]}>
          {children}
        </View>
      )}
      {footer && (
        <Column gap="sm" style={[column, styles.footer, { paddingBottom: clearance + space.md }]}>
          {footer}
        </Column>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  deskColumn: { paddingHorizontal: space.xxl },
  narrow: { maxWidth: layout.column },
  header: { minHeight: 72, paddingVertical: space.md },
  content: { flexGrow: 1, gap: space.md },
  footer: { paddingTop: space.sm },
});
