import type { Period } from '@drumbun/shared/contracts/period';
import type { DriverStats } from '@drumbun/shared/contracts/stats';
import { Card } from '../../../../components/ui/Card';
import { Text } from '../../../../components/ui/Text';
import { useMoneyColumns, useWorkColumns } from '../../hooks/useColumns';
import { figureOf } from '../../model/sums';
import { useMoneyText } from '../../text/overview';
import { FigureTable } from '../figures/FigureTable';

export function DriversCard({ drivers, period }: { drivers: DriverStats[]; period: Period }) {
  const t = useMoneyText();
  const nameOf = ({ driverName }: DriverStats) => driverName ?? t('office');
  const money = useMoneyColumns(['collected', 'commission', 'expenses'], (driver: DriverStats) => ({
    name: nameOf(driver),
    money: driver.money,
    filter: { ...period, driverId: driver.driverId ?? 'office' },
  }));
  const work = useWorkColumns();
  return (
    <Card title={t('byDriver')} gap="sm">
      <FigureTable
        items={drivers}
        keyOf={({ driverId }) => driverId}
        subject={{ header: t('driver'), cell: nameOf }}
        columns={[...money, ...work]}
      />
      {drivers.some((driver) => figureOf(driver.money, 'commission').length > 0) && (
        <Text variant="small" muted>
          {t('commissionNote')}
        </Text>
      )}
    </Card>
  );
}
