import type { RouteStats } from '@drumbun/shared/contracts/stats';
import { router } from 'expo-router';
import { useState } from 'react';
import { Card } from '../../../../components/ui/Card';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { useCommonText } from '../../../../i18n/common';
import { dotted } from '../../../../i18n/dotted';
import { useFormat } from '../../../../i18n/useFormat';
import { colors } from '../../../../theme/theme';
import { useWorkColumns } from '../../hooks/useColumns';
import { useMoneyText } from '../../text/overview';
import { FigureTable } from '../figures/FigureTable';
import { ShowMore } from '../figures/ShowMore';
import { Total } from '../figures/Total';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

export function RoutesCard({ routes }: { routes: RouteStats[] }) {
  const t = useMoneyText();
  const common = useCommonText();
  const format = useFormat();
  const work = useWorkColumns();
  const [shown, setShown] = useState(FIRST_ROWS);

  const subject = ({ id, number, name, driverName, startedAt }: RouteStats) => (
    <Touchable role="link" onPress={() => router.push(`/routes/${id}/history`)}>
      <Text variant="label" color={colors.primaryDark}>
        {common('routeNumber', { number })} · {name}
      </Text>
      <Text variant="small" muted>
        {dotted([format.date(startedAt), driverName])}
      </Text>
    </Touchable>
  );
  const collected = ({ id, number, ...route }: RouteStats) => (
    <Total
      sums={route.collected}
      title={common('routeNumber', { number })}
      filter={{ routeId: id }}
    />
  );

  return (
    <Card title={t('byRoute')} gap="sm">
      <FigureTable
        items={routes.slice(0, shown)}
        keyOf={({ id }) => id}
        subject={{ header: t('route'), cell: subject }}
        columns={[...work, { header: t('collected'), cell: collected }]}
      />
      <ShowMore hasMore={shown < routes.length} loadMore={() => setShown(shown + MORE_ROWS)} />
    </Card>
  );
}
