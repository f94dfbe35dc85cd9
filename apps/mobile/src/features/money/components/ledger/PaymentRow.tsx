import type { Payment } from '@drumbun/shared/contracts/payments';
import { awaitsBank } from '@drumbun/shared/rules/ledger';
import { Column } from '../../../../components/ui/Layout';
import { ListRow } from '../../../../components/ui/List';
import { Pill } from '../../../../components/ui/Pill';
import { Text } from '../../../../components/ui/Text';
import { useCommonText } from '../../../../i18n/common';
import { useFormat } from '../../../../i18n/useFormat';
import { usePaymentText } from '../../text/payments';

interface Props {
  title: string;
  payment: Payment;
  /** The share of it that the list adds up. */
  part?: 'carriage' | 'cod';
  onPress(): void;
}

export function PaymentRow({ title, payment, part, onPress }: Props) {
  const t = usePaymentText();
  const common = useCommonText();
  const format = useFormat();
  const money = (amount: number) => format.money(amount, payment.currency);
  const shown = payment[part ?? 'amount'];
  const how = `${common(`method.${payment.method}`)} · ${payment.driverName ?? payment.takenByName}`;
  return (
    <ListRow
      title={title}
      subtitle={`${how}\n${format.dateTime(payment.recordedAt)}`}
      onPress={onPress}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="strong">{money(shown)}</Text>
          {shown !== payment.amount && (
            <Text variant="caption" muted>
              {t('partOf', { whole: money(payment.amount) })}
            </Text>
          )}
          <PaymentPill payment={payment} />
        </Column>
      }
    />
  );
}

export function PaymentPill({ payment }: { payment: Payment }) {
  const t = usePaymentText();
  if (payment.reversesId) return <Pill tone="urgent" label={t('reversal')} />;
  if (payment.reversed) return <Pill tone="quiet" label={t('reversed')} />;
  return awaitsBank(payment) ? <Pill tone="warning" label={t('awaitingBank')} /> : null;
}
