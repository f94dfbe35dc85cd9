import { HOME_COUNTRIES, isHomeCountry } from '@drumbun/shared/rules/countries';
import { COUNTRIES, useCountryName } from '../i18n/countries';
import type { ChoiceProps } from './ui/Chips';
import type { FieldProps } from './ui/Field';
import { SelectField } from './ui/SelectField';

export function CountryField(field: FieldProps & Omit<ChoiceProps<string>, 'options'>) {
  const nameOf = useCountryName();
  const others = COUNTRIES.filter((code) => !isHomeCountry(code)).sort((a, b) =>
    nameOf(a).localeCompare(nameOf(b)),
  );
  const codes = new Set([...HOME_COUNTRIES, ...others, ...(field.value ? [field.value] : [])]);
  return (
    <SelectField
      {...field}
      options={[...codes].map((value) => ({ value, label: nameOf(value) }))}
    />
  );
}
