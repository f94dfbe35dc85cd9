import BottomSheet from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, type ComponentProps } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetGrip, SheetGround } from '../../../components/ui/BottomSheetParts';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useCommonText } from '../../../i18n/common';
import { colors, space } from '../../../theme/theme';
import { useRouteText } from '../text/route';
import { StopList } from './StopList';

const SNAP_POINTS = ['88%'];

/** Dragged by its header, which leaves the list free to scroll. In a modal, to cover the tab bar. */
export function StopListSheet({
  onClose,
  ...list
}: ComponentProps<typeof StopList> & { onClose(): void }) {
  const t = useRouteText();
  const [title, back] = [t('allStops'), t('backToNext')];
  const close = useCommonText()('close');
  const { bottom } = useSafeAreaInsets();

  const Header = useCallback(
    () => (
      <View style={styles.header}>
        <SheetGrip />
        <Row>
          <Text role="heading" aria-level={2} variant="heading" grow>
            {title}
          </Text>
          <Button plain iconOnly tone="quiet" icon={X} label={close} onPress={onClose} />
        </Row>
      </View>
    ),
    [title, close, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView>
          <Touchable aria-label={back} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            snapPoints={SNAP_POINTS}
            enablePanDownToClose
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            handleComponent={Header}
            backgroundComponent={SheetGround}
            accessible={false}
            accessibilityRole="summary"
            accessibilityLabel={title}
            onClose={onClose}
          >
            <View style={[styles.content, { paddingBottom: bottom }]}>
              <StopList {...list} />
            </View>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  header: { padding: space.sm, paddingLeft: space.lg },
  content: { flex: 1, paddingHorizontal: space.lg },
});
