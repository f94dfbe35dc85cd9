import { currency, type Currency } from '@drumbun/shared/contracts/common';
import { ChipsField } from '../../../../components/ui/ChipsField';
import { useVisitText } from '../../text/visit';

const CURRENCIES = currency.options.map((value) => ({ value, label: value }));

interface Props {
  value: Currency | undefined;
  error?: string;
  onChange(value: Currency): void;
}

export function CurrencyChips(field: Props) {
  const t = useVisitText();
  return <ChipsField {...field} label={t('currency')} options={CURRENCIES} />;
}
