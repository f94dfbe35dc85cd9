import type { Sum } from '@drumbun/shared/contracts/stats';
import { Pill } from '../../../../components/ui/Pill';
import { useFormat } from '../../../../i18n/useFormat';
import { useCashText } from '../../text/cash';

export function DifferencePill({ amount, currency }: Sum) {
  const t = useCashText();
  const values = { amount: useFormat().money(Math.abs(amount), currency) };
  if (amount === 0) return <Pill tone="calm" label={t('exact')} />;
  return amount < 0 ? (
    <Pill tone="urgent" label={t('short', values)} />
  ) : (
    <Pill tone="warning" label={t('over', values)} />
  );
}
