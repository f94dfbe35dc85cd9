import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, space } from '../../theme/theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...props }: StackProps) {
  const arrangement = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[arrangement, grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Column gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
});
