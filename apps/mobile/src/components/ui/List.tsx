import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../../theme/theme';
import { Column, Divider } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAction } from './useAction';

/** A few rows with a line between each. Long lists use FlashList. */
export function List({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the chevron that a tappable row has. */
  trailing?: ReactNode;
  /** Cuts the title to one line and the subtitle to two. */
  brief?: boolean;
  onPress?(): unknown;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  tone = 'calm',
  trailing,
  brief,
  onPress,
}: RowProps) {
  const { run, busy } = useAction(onPress);
  const content = (
    <>
      {Icon && (
        <View style={[styles.icon, { backgroundColor: tones[tone].fill }]}>
          <Icon size={20} color={tones[tone].ink} />
        </View>
      )}
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={brief ? 1 : undefined}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" muted numberOfLines={brief ? 2 : undefined}>
            {subtitle}
          </Text>
        )}
      </Column>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.primaryDark} />
      ) : (
        (trailing ?? (onPress && <ChevronRight size={18} color={colors.textMuted} />))
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={run} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
