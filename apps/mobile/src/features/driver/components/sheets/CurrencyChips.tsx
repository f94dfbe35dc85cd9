import { currency, type Currency } from '@drumbun/shared/contracts/common';
import { Chips, type ChoiceProps } from '../../../../components/ui/Chips';
import { useVisitText } from '../../text/visit';

const CURRENCIES = currency.options.map((value) => ({ value, label: value }));

export function CurrencyChips({
  value,
  onChange,
}: Omit<ChoiceProps<Currency>, 'label' | 'options'>) {
  const t = useVisitText();
  return <Chips label={t('currency')} options={CURRENCIES} value={value} onChange={onChange} />;
}
