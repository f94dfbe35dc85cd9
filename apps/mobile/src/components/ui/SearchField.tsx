import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { useCommonText } from '../../i18n/common';
import { colors, layout, radius, space } from '../../theme/theme';
import { Button } from './Button';
import { inputStyles } from './Field';
import type { TextFieldProps } from './TextField';

export function SearchField({
  label,
  value,
  onChange,
  ...input
}: Omit<TextFieldProps, 'hint' | 'error' | 'grow'>) {
  const common = useCommonText();
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        value={value ?? ''}
        onChangeText={onChange}
        style={[inputStyles.box, inputStyles.text, styles.input]}
      />
      <View style={styles.icon}>
        <Search size={18} color={colors.textMuted} />
      </View>
      {!!value && (
        <View style={styles.clear}>
          <Button
            plain
            iconOnly
            tone="quiet"
            icon={X}
            label={common('clear')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingHorizontal: layout.touch, borderRadius: radius.md, borderColor: colors.border },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
