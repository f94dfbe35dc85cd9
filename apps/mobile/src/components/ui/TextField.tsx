import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useCommonText } from '../../i18n/common';
import { colors, layout, space } from '../../theme/theme';
import { Button } from './Button';
import { Field, inputStyles, type FieldProps } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  value: string | null | undefined;
  onChange(value: string): void;
  /** A button inside the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  value,
  onChange,
  trailing,
  ...input
}: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.textMuted}
          {...input}
          value={value ?? ''}
          onChangeText={onChange}
          style={[
            inputStyles.box,
            inputStyles.text,
            input.multiline && styles.multiline,
            !!error && inputStyles.invalid,
            !!trailing && styles.beforeTrailing,
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

export const EmailField = (props: TextFieldProps) => (
  <TextField
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export function PasswordField({ isNew, ...props }: TextFieldProps & { isNew?: boolean }) {
  const common = useCommonText();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <Button
          plain
          iconOnly
          tone="quiet"
          icon={shown ? EyeOff : Eye}
          label={common(shown ? 'hideTyped' : 'showTyped')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  beforeTrailing: { paddingRight: layout.touch + space.xs },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: 2, justifyContent: 'center' },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
