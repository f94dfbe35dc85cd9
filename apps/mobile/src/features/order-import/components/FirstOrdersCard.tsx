import type { ImportPreview } from '@drumbun/shared/contracts/imports';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { Text } from '../../../components/ui/Text';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useImportText } from '../text';

export function FirstOrdersCard({ orders }: { orders: ImportPreview['firstOrders'] }) {
  const t = useImportText();
  const common = useCommonText();
  const format = useFormat();
  return (
    <Card title={t('first')} gap="xs">
      <List>
        {orders.map(({ row, sender, recipient, count, weightKg, codAmount, currency }) => (
          <ListRow
            key={row}
            title={`${sender} → ${recipient}`}
            subtitle={[t('row', { row }), common('pieces', { count }), format.kg(weightKg)].join(
              ' · ',
            )}
            trailing={
              codAmount > 0 && <Text variant="label">{format.money(codAmount, currency)}</Text>
            }
          />
        ))}
      </List>
    </Card>
  );
}
