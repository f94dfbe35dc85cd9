import { currency, type Currency } from '@drumbun/shared/contracts/common';
import { useCommonText } from '../i18n/common';
import { ChipsField } from './ui/ChipsField';

const CURRENCIES = currency.options.map((value) => ({ value, label: value }));

interface Props {
  label?: string;
  value: Currency | undefined;
  error?: string;
  onChange(value: Currency): void;
}

export function CurrencyField(field: Props) {
  const common = useCommonText();
  return <ChipsField label={common('currency')} {...field} options={CURRENCIES} />;
}
