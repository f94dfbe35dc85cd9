import type { Order } from '@drumbun/shared/contracts/order';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { canCancel, canReturn } from '@drumbun/shared/rules/order-state';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Bound } from '../../../components/form/Bound';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Card } from '../../../components/ui/Card';
import { List, ListRow } from '../../../components/ui/List';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { useSend } from '../../../store/queries';
import { useOrderText } from '../text/order';

type Decision = 'cancel' | 'return' | 'callOff';

export function OrderActionsCard({ order }: { order: Order }) {
  const t = useOrderText();
  const [decision, setDecision] = useState<Decision | null>(null);
  const cancel = order.holder.kind === 'recipient' ? 'callOff' : 'cancel';
  const startFrom = (how: 'repeat' | 'reverse') => ({
    title: t(how),
    subtitle: t(`${how}Hint`),
    onPress: () => router.push(`/orders/new?${how}=${order.id}`),
  });

  return (
    <Card>
      <List>
        <ListRow icon={Copy} {...startFrom('repeat')} />
        <ListRow icon={ArrowLeftRight} {...startFrom('reverse')} />
        {canReturn(order) && (
          <ListRow
            icon={Undo2}
            tone="warning"
            title={t('return')}
            onPress={() => setDecision('return')}
          />
        )}
        {canCancel(order) && (
          <ListRow icon={Ban} tone="urgent" title={t(cancel)} onPress={() => setDecision(cancel)} />
        )}
      </List>
      {decision && (
        <DecisionSheet id={order.id} decision={decision} onClose={() => setDecision(null)} />
      )}
    </Card>
  );
}

function DecisionSheet({
  id,
  decision,
  onClose,
}: {
  id: string;
  decision: Decision;
  onClose(): void;
}) {
  const t = useOrderText();
  const send = useSend();
  const contract = decision === 'return' ? ordersApi.return : ordersApi.cancel;
  const form = useSchemaForm(contract.body, { note: '' }, (body) =>
    send(contract, { params: { id }, body }).then(onClose),
  );

  return (
    <FormSheet title={t(decision)} submitLabel={t(decision)} form={form} onClose={onClose}>
      <Text muted>{t(`${decision}Body`)}</Text>
      <Bound form={form} name="note">
        {(field) => <TextField {...field} label={t('note')} />}
      </Bound>
    </FormSheet>
  );
}
