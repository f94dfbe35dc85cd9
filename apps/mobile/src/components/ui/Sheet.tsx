import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../i18n/common';
import { colors, radius, space } from '../../theme/theme';
import { useIsDesk } from '../../theme/useIsDesk';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children?: ReactNode;
}

const CoverOuterSheet = createContext<((covered: boolean) => void) | null>(null);

const Shown = createContext(true);

/** False until the sheet holds the focus. Before that, one beneath it takes any focus back. */
export const useSheetShown = () => use(Shown);

/** A dialog, open while it is rendered: under the thumb on a phone, centred on a desk. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const common = useCommonText();
  const isDesk = useIsDesk();
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(false);
  // Only the topmost sheet is a dialog; one beneath it is hidden from screen readers.
  const [covered, setCovered] = useState(false);
  const coverOuter = use(CoverOuterSheet);
  useEffect(() => {
    coverOuter?.(true);
    return () => coverOuter?.(false);
  }, [coverOuter]);

  return (
    <CoverOuterSheet value={setCovered}>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        // On a phone the covering sheet is this one's child.
        aria-hidden={covered && Platform.OS === 'web'}
        animationType={useReducedMotion() ? 'none' : 'fade'}
        onShow={() => setShown(true)}
        onRequestClose={onClose}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isDesk && styles.centred]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            style={[styles.sheet, isDesk && styles.dialog, { paddingBottom: bottom + space.lg }]}
          >
            <Row style={styles.header}>
              <Text role="heading" aria-level={2} variant="heading" grow>
                {title}
              </Text>
              <Button
                plain
                iconOnly
                tone="quiet"
                icon={X}
                label={common('close')}
                onPress={() => void onClose()}
              />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              <Shown value={shown}>{children}</Shown>
            </ScrollView>
            {footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </View>
          <ToastHost failuresOnly />
        </KeyboardAvoidingView>
      </Modal>
    </CoverOuterSheet>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 540,
    maxHeight: '90%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  dialog: { borderRadius: radius.xl },
  header: { paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.md },
  body: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
  footer: { paddingHorizontal: space.xl, paddingTop: space.md },
});
