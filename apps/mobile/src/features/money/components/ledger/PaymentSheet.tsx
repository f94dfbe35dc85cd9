import type { LedgerEntry } from '@drumbun/shared/contracts/ledger';
import { statsApi } from '@drumbun/shared/contracts/stats';
import Package from 'lucide-react-native/icons/package';
import Printer from 'lucide-react-native/icons/printer';
import { Button } from '../../../../components/ui/Button';
import { Row } from '../../../../components/ui/Layout';
import { Sheet } from '../../../../components/ui/Sheet';
import { Text } from '../../../../components/ui/Text';
import { useDocuments } from '../../../../hooks/useDocuments';
import { useCommonText } from '../../../../i18n/common';
import { useFormat } from '../../../../i18n/useFormat';
import { useUser } from '../../../../store/session';
import { useMoneyText } from '../../text/overview';
import { usePaymentText } from '../../text/payments';
import { Fact } from '../figures/Fact';
import { OfficeActions } from './OfficeActions';
import { PaymentPill } from './PaymentRow';

interface Props {
  entry: LedgerEntry;
  onOpenOrder?(): void;
  onClose(): void;
}

export function PaymentSheet({ entry, onOpenOrder, onClose }: Props) {
  const t = usePaymentText();
  const money = useMoneyText();
  const common = useCommonText();
  const format = useFormat();
  const { download } = useDocuments();
  const isOffice = useUser().role !== 'driver';
  const { id, currency, credit } = entry;
  const credited = format.money(credit.carriage + credit.cod, credit.currency);

  const facts = [
    [t('paidBy'), entry.payerName],
    [t('method'), common(`method.${entry.method}`)],
    [t('date'), format.fullDateTime(entry.recordedAt)],
    [t('takenBy'), entry.driverName ?? money('office')],
    [t('enteredBy'), entry.takenByName !== entry.driverName && entry.takenByName],
    [money('carriage'), entry.carriage !== 0 && format.money(entry.carriage, currency)],
    [money('cod'), entry.cod !== 0 && format.money(entry.cod, currency)],
    [t('waived'), entry.method === 'free' && credited],
    [t('covers', credit), entry.method !== 'free' && credit.currency !== currency && credited],
    [t('note'), entry.note],
  ] as const;

  const printReceipt = () =>
    download(statsApi.receipt, { params: { id } }, { name: entry.awb, format: 'pdf' });

  return (
    <Sheet
      title={entry.awb}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button grow icon={Printer} label={t('receipt')} onPress={printReceipt} />
          {isOffice && onOpenOrder && (
            <Button grow icon={Package} label={t('openOrder')} onPress={onOpenOrder} />
          )}
        </Row>
      }
    >
      <Row wrap justify="space-between">
        <Text variant="hero">{format.money(entry.amount, currency)}</Text>
        <PaymentPill payment={entry} />
      </Row>
      {facts.map(([label, value]) => !!value && <Fact key={label} label={label} value={value} />)}
      {isOffice && <OfficeActions payment={entry} />}
    </Sheet>
  );
}
