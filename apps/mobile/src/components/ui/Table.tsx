import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ColumnsProps {
  /** Each column's share of the width. */
  widths: number[];
  children: ReactNode;
}

const Columns = ({ widths, children }: ColumnsProps) =>
  Children.map(children, (cell, index) => <View style={{ flex: widths[index] }}>{cell}</View>);

export function TableHead({ widths, titles }: { widths: number[]; titles: string[] }) {
  return (
    <View style={styles.line}>
      <Columns widths={widths}>
        {titles.map((title) => (
          <Text key={title} variant="caption" muted>
            {title}
          </Text>
        ))}
      </Columns>
    </View>
  );
}

export function TableRow({ onPress, ...columns }: ColumnsProps & { onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={[styles.line, styles.row]}>
      <Columns {...columns} />
    </Touchable>
  );
}

export function Cell({ text, detail }: { text?: string | null; detail?: string | null }) {
  return (
    <>
      <Text variant="label" muted={!text} numberOfLines={2}>
        {text || '–'}
      </Text>
      {!!detail && (
        <Text variant="small" muted numberOfLines={1}>
          {detail}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingBottom: space.sm },
  row: { minHeight: 58, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
});
