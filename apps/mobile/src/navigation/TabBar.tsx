import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, shadows, space } from '../theme/theme';
import { SectionLinks } from './SectionLinks';

export function TabBar() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { bottom: bottom + space.sm }]}>
      <SectionLinks look="tab" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.floating,
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: layout.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: 28,
    backgroundColor: colors.surface,
  },
});
