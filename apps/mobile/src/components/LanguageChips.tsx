import type { Language } from '@drumbun/shared/contracts/common';
import type { ChoiceProps } from './ui/Chips';
import { ChipsField } from './ui/ChipsField';

// Each in its own words, so that someone lost in the other language can find theirs.
const LANGUAGES = [
  { value: 'ro', label: 'Română' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChips(choice: Omit<ChoiceProps<Language>, 'options'>) {
  return <ChipsField {...choice} options={LANGUAGES} />;
}
