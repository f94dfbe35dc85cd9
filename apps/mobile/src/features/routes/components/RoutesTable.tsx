import type { RouteSummary } from '@drumbun/shared/contracts/route';
import { FlashList } from '@shopify/flash-list';
import { RouteStatusPill } from '../../../components/StatusPill';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { Cell, TableHead, TableRow } from '../../../components/ui/Table';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useRoutesText } from '../text';
import { RouteProgress } from './RouteProgress';

const WIDTHS = [2.8, 2.1, 1.8, 1.4, 2, 1.6];

interface Props {
  routes: RouteSummary[];
  onOpen(route: RouteSummary): void;
  onEndReached(): void;
}

export function RoutesTable({ routes, onOpen, onEndReached }: Props) {
  const t = useRoutesText();
  const common = useCommonText();
  const format = useFormat();
  return (
    <Card grow gap="none">
      <TableHead
        widths={WIDTHS}
        titles={[t('route'), t('driver'), t('start'), t('distance'), t('stops'), t('status')]}
      />
      <FlashList
        data={routes}
        keyExtractor={(route) => route.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        renderItem={({ item: route }) => (
          <TableRow widths={WIDTHS} onPress={() => onOpen(route)}>
            <Cell text={route.name} detail={common('routeNumber', { number: route.number })} />
            <Cell text={route.driverName} detail={route.vanPlate} />
            <Cell text={format.dateTime(route.startAt)} />
            <Cell text={format.km(route.totalKm)} detail={format.duration(route.totalMin)} />
            <RouteProgress route={route} />
            <Row>
              <RouteStatusPill status={route.status} />
            </Row>
          </TableRow>
        )}
      />
    </Card>
  );
}
