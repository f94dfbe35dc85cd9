import { Button } from '@drumbun/mobile/src/components/ui/Button';
import { Field } from '@drumbun/mobile/src/components/ui/Field';
import { Sheet } from '@drumbun/mobile/src/components/ui/Sheet';
import { Text } from '@drumbun/mobile/src/components/ui/Text';
import { useDocuments } from '@drumbun/mobile/src/hooks/useDocuments';
import { useFormat } from '@drumbun/mobile/src/i18n/useFormat';
import {
  subscriptionApi,
  type PaymentRequest,
  type Subscription,
} from '@drumbun/shared/contracts/subscription';
import Printer from 'lucide-react-native/icons/printer';
import { useSubscriptionText } from '../text';

interface Props extends Pick<Subscription, 'payTo'> {
  request: PaymentRequest;
  onClose(): void;
}

/** What a bank's transfer form asks for, as text that can be copied. */
export function RequestSheet({ request, payTo, onClose }: Props) {
  const t = useSubscriptionText();
  const format = useFormat();
  const { download } = useDocuments();
  const { id, reference, amount, currency, paidAt } = request;
  const facts = { ...payTo, reference };
  const print = () =>
    download(subscriptionApi.print, { params: { id } }, { name: reference, format: 'pdf' });

  return (
    <Sheet
      title={format.money(amount, currency)}
      footer={<Button icon={Printer} label={t('print')} onPress={print} />}
      onClose={onClose}
    >
      <Text muted>{paidAt ? t('paidOn', { date: format.date(paidAt) }) : t('howToPay')}</Text>
      {(['payee', 'iban', 'reference'] as const).map((name) => (
        <Field key={name} label={t(name)}>
          <Text selectable variant="strong">
            {facts[name]}
          </Text>
        </Field>
      ))}
    </Sheet>
  );
}
