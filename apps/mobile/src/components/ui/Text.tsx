import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from '../../theme/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  muted?: boolean;
  align?: 'center' | 'right';
  /** Takes the rest of its row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  muted,
  color = muted ? colors.textSecondary : colors.text,
  align,
  grow,
  style,
  ...props
}: Props) {
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color, textAlign: align }, grow && styles.grow, style]}
    />
  );
}

// A browser would otherwise keep the text as wide as its longest word.
const styles = StyleSheet.create({ grow: { flex: 1, minWidth: 0 } });
