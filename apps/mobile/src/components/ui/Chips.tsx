import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme/theme';
import { useIsDesk } from '../../theme/useIsDesk';
import { SideScroller } from './SideScroller';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A count on a chip; a second line in a list. */
  detail?: string | number;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One choice among a few pills. They wrap, except for `tabs` on a phone, which scroll. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  tabs,
}: ChoiceProps<Value> & { tabs?: boolean }) {
  const isDesk = useIsDesk();
  const scrolls = tabs && !isDesk;
  const chips = (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, !scrolls && styles.wrap]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const state = tabs
          ? ({ role: 'tab', 'aria-selected': chosen } as const)
          : ({ role: 'radio', 'aria-checked': chosen } as const);
        return (
          <Touchable
            key={String(option.value)}
            {...state}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Text variant="label" color={chosen ? colors.onDark : colors.text}>
              {option.label}
            </Text>
            {option.detail !== undefined && (
              <Text variant="label" color={chosen ? colors.primarySoft : colors.textMuted}>
                {option.detail}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
  return scrolls ? <SideScroller>{chips}</SideScroller> : chips;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: layout.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primaryDark, backgroundColor: colors.primaryDark },
});
