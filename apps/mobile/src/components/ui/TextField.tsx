import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, space } from '../../theme/theme';
import { Field, inputStyles, type FieldProps } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  value: string | null | undefined;
  onChange(value: string): void;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, grow, value, onChange, ...input }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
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
        ]}
      />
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

export const PasswordField = ({ isNew, ...props }: TextFieldProps & { isNew?: boolean }) => (
  <TextField
    secureTextEntry
    autoCapitalize="none"
    autoComplete={isNew ? 'new-password' : 'current-password'}
    {...props}
  />
);

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
