import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean | undefined;
  onChange(value: boolean): void;
  /** Drawn in place of the label. */
  children?: ReactNode;
}

export function Checkbox({ label, value = false, onChange, children }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Check size={16} strokeWidth={3} color={colors.onDark} />}
      </View>
      {children ?? <Text grow>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: layout.touch },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.primaryDark, backgroundColor: colors.primaryDark },
});
