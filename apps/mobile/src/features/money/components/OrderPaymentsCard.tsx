import { side as sides } from '@drumbun/shared/contracts/common';
import type { OrderDetail } from '@drumbun/shared/contracts/orders';
import { owedBy } from '@drumbun/shared/rules/owed';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { List } from '../../../components/ui/List';
import { Pill } from '../../../components/ui/Pill';
import { useFormat } from '../../../i18n/useFormat';
import { usePaymentText } from '../text/payments';
import { Fact } from './figures/Fact';
import { PaymentRow } from './ledger/PaymentRow';
import { PaymentSheet } from './ledger/PaymentSheet';
import { OfficePaymentSheet } from './OfficePaymentSheet';

export function OrderPaymentsCard({ order }: { order: OrderDetail }) {
  const t = usePaymentText();
  const format = useFormat();
  const [recording, setRecording] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const open = order.payments.find(({ id }) => id === openId);
  const debts = sides.options
    .map((side) => ({ side, amount: owedBy(order, order.payments, side) }))
    .filter(({ amount }) => amount > 0);

  return (
    <Card
      title={t('title')}
      action={debts.length === 0 && <Pill tone="calm" label={t('nothingOwed')} />}
    >
      {debts.map(({ side, amount }) => (
        <Fact key={side} label={t(`owes.${side}`)} value={format.money(amount, order.currency)} />
      ))}
      {order.payments.length > 0 && (
        <List>
          {order.payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              title={order[payment.paidBy].name}
              payment={payment}
              onPress={() => setOpenId(payment.id)}
            />
          ))}
        </List>
      )}
      <Button icon={Plus} label={t('record')} onPress={() => setRecording(true)} />
      {recording && <OfficePaymentSheet order={order} onClose={() => setRecording(false)} />}
      {open && (
        <PaymentSheet
          entry={{ ...open, awb: order.awb, payerName: order[open.paidBy].name }}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Card>
  );
}
