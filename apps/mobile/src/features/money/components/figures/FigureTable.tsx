import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../../components/ui/Layout';
import { List } from '../../../../components/ui/List';
import { Text } from '../../../../components/ui/Text';
import { colors, layout, space } from '../../../../theme/theme';
import { useIsDesk } from '../../../../theme/useIsDesk';

export interface FigureColumn<Item> {
  header: string;
  cell(item: Item): ReactElement | string;
  /** A count or a rate, which needs less room than money. */
  narrow?: boolean;
}

interface Props<Item> {
  items: Item[];
  keyOf(item: Item): string | null;
  subject: FigureColumn<NoInfer<Item>>;
  columns: FigureColumn<NoInfer<Item>>[];
}

/** A table on a desk; on a phone, each row becomes a block of labelled figures. */
export function FigureTable<Item>(props: Props<Item>) {
  return useIsDesk() ? <Grid {...props} /> : <Blocks {...props} />;
}

function Grid<Item>({ items, keyOf, subject, columns }: Props<Item>) {
  const all = [subject, ...columns];
  const styleOf = (column: FigureColumn<Item>) => [
    column === subject ? styles.subject : styles.figure,
    column.narrow && styles.narrow,
  ];
  return (
    <View role="table">
      <Row role="row" style={styles.headers}>
        {all.map((column) => (
          <View key={column.header} role="columnheader" style={styleOf(column)}>
            <Header text={column.header} />
          </View>
        ))}
      </Row>
      {items.map((item) => (
        <Row key={String(keyOf(item))} role="row" style={styles.row}>
          {all.map((column) => (
            <View key={column.header} role="cell" style={styleOf(column)}>
              <Content value={column.cell(item)} />
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

function Blocks<Item>({ items, keyOf, subject, columns }: Props<Item>) {
  const groups = [columns.filter(({ narrow }) => !narrow), columns.filter(({ narrow }) => narrow)];
  const figures = (item: Item, group: FigureColumn<Item>[]) =>
    group.map(({ header, cell, narrow }) => (
      <View key={header} style={!narrow && styles.half}>
        <Header text={header} />
        <Content value={cell(item)} />
      </View>
    ));
  return (
    <List>
      {items.map((item) => (
        <Column key={String(keyOf(item))} role="group" style={styles.block}>
          <Content value={subject.cell(item)} variant="strong" />
          {groups.map(
            (group, index) =>
              group.length > 0 && (
                <View key={index} style={styles.figures}>
                  {figures(item, group)}
                </View>
              ),
          )}
        </Column>
      ))}
    </List>
  );
}

const Header = ({ text }: { text: string }) => (
  <Text variant="caption" color={colors.textMuted}>
    {text}
  </Text>
);

const Content = ({
  value,
  variant = 'label',
}: {
  value: ReactElement | string;
  variant?: 'label' | 'strong';
}) => (typeof value === 'string' ? <Text variant={variant}>{value}</Text> : value);

const styles = StyleSheet.create({
  headers: { paddingBottom: space.sm },
  row: {
    minHeight: layout.touch,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  subject: { flex: 5 },
  figure: { flex: 4, alignItems: 'flex-end' },
  narrow: { flex: 2.5 },
  block: { paddingVertical: space.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  half: { minWidth: '50%', paddingRight: space.sm, alignItems: 'flex-start' },
});
