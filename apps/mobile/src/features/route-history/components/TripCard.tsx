import type { Route } from '@drumbun/shared/contracts/route';
import { RouteStatusPill } from '../../../components/StatusPill';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { RouteTotals } from '../../routes/components/RouteTotals';
import { useRoutesText } from '../../routes/text';
import { useHistoryText } from '../text';

export function TripCard({ route }: { route: Route }) {
  const t = useHistoryText();
  const routes = useRoutesText();
  const format = useFormat();
  return (
    <Card
      title={route.driverName ?? routes('noDriver')}
      action={<RouteStatusPill status={route.status} />}
      gap="sm"
    >
      <RouteTotals route={route} />
      {(['started', 'finished', 'closed'] as const).map((moment) => {
        const at = route[`${moment}At`];
        return (
          at && (
            <Row key={moment}>
              <Text variant="small" muted grow>
                {t(moment)}
              </Text>
              <Text variant="label">{format.dateTime(at)}</Text>
            </Row>
          )
        );
      })}
    </Card>
  );
}
