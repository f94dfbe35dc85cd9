import { EmptyState } from '../../../components/ui/EmptyState';
import { useMoneyText } from '../text/overview';

export function NoPayments() {
  const t = useMoneyText();
  return <EmptyState drawing="money" title={t('noPayments')} body={t('noPaymentsBody')} />;
}
