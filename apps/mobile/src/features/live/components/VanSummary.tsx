import type { LiveVan } from '@drumbun/shared/contracts/live';
import { StyleSheet } from 'react-native';
import { Mark } from '../../../components/map/Mark';
import { Column, Row } from '../../../components/ui/Layout';
import { Pill } from '../../../components/ui/Pill';
import { Text } from '../../../components/ui/Text';
import { dotted } from '../../../i18n/dotted';
import { space } from '../../../theme/theme';
import { RouteProgress } from '../../routes/components/RouteProgress';
import { useFixAge } from '../hooks/useFixAge';

export function VanSummary({ van, now }: { van: LiveVan; now: number }) {
  const { tone, color, label } = useFixAge(now)(van);
  return (
    <Row gap="md" align="flex-start" style={styles.van}>
      <Mark shape="van" color={color} />
      <Column grow gap="xs">
        <Row wrap justify="space-between" gap="xs">
          <Text variant="strong">{van.driverName}</Text>
          <Pill tone={tone} label={label} />
        </Row>
        <Text variant="small" muted numberOfLines={1}>
          {dotted([van.vanPlate, van.routeName])}
        </Text>
        <RouteProgress route={van} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ van: { paddingVertical: space.md } });
