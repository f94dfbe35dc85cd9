import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const top = useSafeAreaInsets().top + space.sm;
  return (
    <View style={[styles.strip, isDesk && styles.deskStrip, { top }]}>
      <View style={[styles.toast, seeThrough && styles.seeThrough]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: space.lg + layout.control + space.xs,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  deskStrip: { left: layout.rail + layout.panel / 2 },
  toast: {
    ...shadows.floating,
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  seeThrough: { pointerEvents: 'none' },
});
