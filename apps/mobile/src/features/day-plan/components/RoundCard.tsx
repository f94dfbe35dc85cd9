import { StyleSheet } from 'react-native';
import { Mark } from '../../../components/map/Mark';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { colors, space } from '../../../theme/theme';
import { useRoutesText } from '../../routes/text';
import { useDrivers } from '../hooks/useDrivers';
import type { Round } from '../model/rounds';
import { RoundPills } from './RoundPills';

export function RoundCard({ round, onPress }: { round: Round; onPress(): void }) {
  const t = useRoutesText();
  const format = useFormat();
  const { route, name, color, driverId } = round;
  const driverName = useDrivers().find(({ id }) => id === driverId)?.name ?? route.driverName;

  return (
    <Touchable onPress={onPress}>
      <Card gap="sm" style={styles.card}>
        <Row gap="md">
          <Mark shape="van" color={color} label={round.label} />
          <Column grow gap="none">
            <Row>
              <Text variant="strong" grow numberOfLines={1}>
                {name}
              </Text>
              <Text variant="strong">{format.km(route.totalKm)}</Text>
            </Row>
            <Text variant="small" muted numberOfLines={2}>
              {driverName ?? t('noDriver')} · {route.name}
            </Text>
          </Column>
        </Row>
        <RoundPills round={round} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderWidth: 1, borderColor: colors.border, boxShadow: 'none' },
});
