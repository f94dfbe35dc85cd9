import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout, radius, space, typography } from '../../theme/theme';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares its row equally with its neighbours. */
  grow?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs" grow={grow}>
      <Text variant="label" muted>
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" variant="small" color={colors.dangerDark}>
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" muted>
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: layout.control,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    outlineColor: colors.primaryDark,
  },
  text: { ...typography.body, color: colors.text, minWidth: 0 },
  invalid: { borderColor: colors.danger },
});
