import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radius, space } from '../../../theme/theme';
import { LegLine, type Leg } from './LegLine';

const MARK_WIDTH = 36;
const MARK_CENTRE = 24;

interface Props {
  /** The way here. */
  leg?: Leg | null;
  mark: ReactNode;
  title: string;
  subtitle: string;
  pills?: ReactNode;
  time: ReactNode;
  /** The rail stops at the first and at the last row. */
  edge?: 'first' | 'last';
  handle?: ReactNode;
  onPress?(): void;
}

export function TimelineRow(props: Props) {
  const { leg, mark, title, subtitle, pills, time, edge, handle, onPress } = props;
  const Body = onPress ? Touchable : View;
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={[styles.rail, edge && styles[edge]]} />
      {leg && (
        <View style={styles.leg}>
          <LegLine {...leg} />
        </View>
      )}
      <Row gap="none" align="flex-start">
        <Body {...(onPress && { onPress })} style={styles.body}>
          <View style={styles.mark}>{mark}</View>
          <Column grow gap="xs">
            <View>
              <Text variant="strong" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="small" muted numberOfLines={2}>
                {subtitle}
              </Text>
            </View>
            {pills}
          </Column>
          {time}
        </Body>
        {handle}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.sm, backgroundColor: colors.surface },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: MARK_WIDTH / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  first: { top: MARK_CENTRE },
  last: { display: 'none' },
  leg: {
    marginLeft: MARK_WIDTH / 2 - 1,
    marginBottom: -space.md,
    paddingLeft: MARK_WIDTH / 2 - 1 + space.sm,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
  body: { flex: 1, flexDirection: 'row', gap: space.sm, paddingVertical: 6 },
  mark: { minWidth: MARK_WIDTH, alignItems: 'center', paddingTop: space.xs },
});
