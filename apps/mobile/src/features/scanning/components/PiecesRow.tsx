import type { Expected } from '@drumbun/shared/rules/piece-check';
import { pieceNumbersOf } from '@drumbun/shared/rules/piece-code';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, layout, radius, space } from '../../../theme/theme';
import { addresseeOf } from '../model/answers';
import { useScanText } from '../text';

interface Props extends Expected {
  seen: readonly number[] | undefined;
  onTick(orderId: string, piece: number, isHere: boolean): void;
}

export const PiecesRow = memo(function PiecesRow({ order, optional, seen = [], onTick }: Props) {
  const t = useScanText();
  return (
    <Row wrap role="group" aria-label={order.awb} style={styles.row}>
      <Column gap="none" style={styles.order}>
        <Text variant="strong">{order.awb}</Text>
        <Text variant="small" muted numberOfLines={2}>
          {addresseeOf(order)}
          {optional && ` · ${t('optional')}`}
        </Text>
      </Column>
      <Row wrap gap="xs" style={styles.pieces}>
        {pieceNumbersOf(order.parcels).map((piece) => {
          const isHere = seen.includes(piece);
          return (
            <Touchable
              key={piece}
              role="checkbox"
              aria-label={t('piece', { piece })}
              aria-checked={isHere}
              onPress={() => onTick(order.id, piece, !isHere)}
              style={[styles.piece, isHere && styles.here]}
            >
              <Text variant="strong" color={isHere ? colors.onDark : colors.textSecondary}>
                {piece}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  order: { flexGrow: 1, flexBasis: 150 },
  pieces: { maxWidth: '100%' },
  piece: {
    minWidth: layout.touch,
    minHeight: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
  here: {
    borderStyle: 'solid',
    borderColor: colors.primaryDark,
    backgroundColor: colors.primaryDark,
  },
});
