import type { RouteSummary } from '@drumbun/shared/contracts/route';
import { StyleSheet } from 'react-native';
import { RouteStatusPill } from '../../../components/StatusPill';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useCommonText } from '../../../i18n/common';
import { dotted } from '../../../i18n/dotted';
import { useFormat } from '../../../i18n/useFormat';
import { colors, space } from '../../../theme/theme';
import { useRoutesText } from '../text';
import { RouteProgress } from './RouteProgress';

export function RouteCard({ route, onPress }: { route: RouteSummary; onPress(): void }) {
  const t = useRoutesText();
  const common = useCommonText();
  const format = useFormat();
  return (
    <Touchable onPress={onPress}>
      <Card gap="sm" style={styles.card}>
        <Row>
          <Text variant="caption" muted grow>
            {common('routeNumber', { number: route.number })} · {format.dateTime(route.startAt)}
          </Text>
          <RouteStatusPill status={route.status} />
        </Row>
        <Column gap="none">
          <Text variant="subheading" numberOfLines={2}>
            {route.name}
          </Text>
          <Text variant="small" muted>
            {dotted([route.driverName ?? t('noDriver'), route.vanPlate, format.km(route.totalKm)])}
          </Text>
        </Column>
        <RouteProgress route={route} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md, borderWidth: 1, borderColor: colors.border, boxShadow: 'none' },
});
