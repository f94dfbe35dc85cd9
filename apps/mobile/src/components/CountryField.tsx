import { COUNTRIES, useCountryName } from '../i18n/countries';
import type { ChoiceProps } from './ui/Chips';
import type { FieldProps } from './ui/Field';
import { SelectField } from './ui/SelectField';

const FIRST = ['RO', 'GB'];

export function CountryField(field: FieldProps & Omit<ChoiceProps<string>, 'options'>) {
  const nameOf = useCountryName();
  const others = COUNTRIES.filter((code) => !FIRST.includes(code)).sort((a, b) =>
    nameOf(a).localeCompare(nameOf(b)),
  );
  const codes = new Set([...FIRST, ...others, ...(field.value ? [field.value] : [])]);
  return (
    <SelectField
      {...field}
      options={[...codes].map((value) => ({ value, label: nameOf(value) }))}
    />
  );
}
