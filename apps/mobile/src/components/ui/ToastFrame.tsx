import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isFirstScreen } from '../../navigation/sections';
import { colors, layout, radius, shadows, space } from '../../theme/theme';
import { useIsDesk } from '../../theme/useIsDesk';

interface Props {
  /** Taps go to what lies beneath. */
  seeThrough?: boolean;
  children: ReactNode;
}

/** Floats at the top of the screen, clear of Back. */
export function ToastFrame({ seeThrough, children }: Props) {
  const isDesk = useIsDesk();
  const hasBack = !isFirstScreen(usePathname());
  const top = useSafeAreaInsets().top + space.sm;
  return (
    <View style={[styles.strip, hasBack && styles.besideBack, isDesk && styles.deskStrip, { top }]}>
      <View style={[styles.toast, seeThrough && styles.seeThrough]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  besideBack: { left: space.lg + layout.touch + space.xs },
  deskStrip: { left: layout.rail },
  toast: {
    ...shadows.floating,
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  seeThrough: { pointerEvents: 'none' },
});
