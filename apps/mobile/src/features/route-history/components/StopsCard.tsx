import type { Route } from '@drumbun/shared/contracts/route';
import { stopsApi } from '@drumbun/shared/contracts/stops';
import { router } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';
import { Card } from '../../../components/ui/Card';
import { Column, Divider, Row } from '../../../components/ui/Layout';
import { Loaded } from '../../../components/ui/Loaded';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { singleVisitsOf, visitsOf, type Visit } from '../../routes/model/visits';
import { useRoutesText } from '../../routes/text';
import { takingsOf } from '../model/takings';
import { useHistoryText } from '../text';
import { StopRecord, StopRecordHead } from './StopRecord';

const DRAWN_FIRST = 15;

const openOrder = ({ stop }: Visit) => router.push(`/orders/${stop.orderId}`);

export function StopsCard({ route, onOpen }: { route: Route; onOpen(visit: Visit): void }) {
  const t = useHistoryText();
  const routes = useRoutesText();
  const gone = useRead(stopsApi.dropped, { params: { id: route.id } });
  const dropped = useMemo(() => (gone.data ? singleVisitsOf(gone.data) : []), [gone.data]);
  const kept = useMemo(() => visitsOf(route), [route]);
  const drawn = useDeferredValue(kept, kept.slice(0, DRAWN_FIRST));

  return (
    <Card title={routes('stops')}>
      <Text variant="small" muted>
        {t('localTimes')}
      </Text>
      <Column gap="none">
        <StopRecordHead />
        {drawn.map((visit) => (
          <StopRecord key={visit.id} visit={visit} onPress={onOpen} />
        ))}
      </Column>
      {dropped.length > 0 && <DroppedStops visits={dropped} />}
      <Loaded query={gone}>{() => <Takings visits={[...kept, ...dropped]} />}</Loaded>
    </Card>
  );
}

function DroppedStops({ visits }: { visits: Visit[] }) {
  const t = useHistoryText();
  return (
    <Column role="group" aria-label={t('dropped')} gap="sm">
      <Column gap="none">
        <Text variant="strong">{t('dropped')}</Text>
        <Text variant="small" muted>
          {t('droppedBody')}
        </Text>
      </Column>
      <Column gap="none">
        {visits.map((visit) => (
          <StopRecord dropped key={visit.id} visit={visit} onPress={openOrder} />
        ))}
      </Column>
    </Column>
  );
}

function Takings({ visits }: { visits: Visit[] }) {
  const t = useHistoryText();
  const format = useFormat();
  const takings = takingsOf(visits);
  if (takings.length === 0) return null;
  return (
    <>
      <Divider />
      <Row role="group" aria-label={t('total')} align="flex-start">
        <Text variant="strong">{t('total')}</Text>
        <Text variant="strong" align="right" grow>
          {takings.map(({ amount, currency }) => format.money(amount, currency)).join(' + ')}
        </Text>
      </Row>
    </>
  );
}
