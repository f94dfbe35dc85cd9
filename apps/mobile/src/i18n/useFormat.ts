import { formatsFor } from '@drumbun/shared/rules/formats';
import { useMemo } from 'react';
import { useCompany } from '../store/session';
import { useLanguage } from './i18n';

/** Money, distances and times in the user's language and, by default, the company's zone. */
export function useFormat() {
  const language = useLanguage();
  const timeZone = useCompany()?.timeZone;
  return useMemo(
    () => formatsFor(language, timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone),
    [language, timeZone],
  );
}
