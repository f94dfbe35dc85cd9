import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, shadows, space } from '../../theme/theme';
import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tabs that all fit across a phone, each with its count over its name. */
export function CountTabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Text variant="caption" color={chosen ? colors.onDark : colors.textSecondary}>
              {option.label}
            </Text>
            <Text variant="strong" color={chosen ? colors.onDark : colors.text}>
              {option.detail ?? '–'}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    minWidth: layout.touch,
    paddingHorizontal: 3,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.primaryDark },
});
