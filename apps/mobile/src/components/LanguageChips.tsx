import type { Language } from '@drumbun/shared/contracts/common';
import { Chips, type ChoiceProps } from './ui/Chips';
import { Field } from './ui/Field';

// Each in its own words, so that someone lost in the other language can find theirs.
const LANGUAGES = [
  { value: 'ro', label: 'Română' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChips(choice: Omit<ChoiceProps<Language>, 'options'>) {
  return (
    <Field label={choice.label}>
      <Chips {...choice} options={LANGUAGES} />
    </Field>
  );
}
