// Hermes has no Intl.PluralRules, which Romanian's three plural forms need.
import 'intl-pluralrules';
import type { Language } from '@drumbun/shared/contracts/common';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

export const i18n = createInstance().use(initReactI18next);
void i18n.init({
  lng: 'ro',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

type Words = Record<string, string>;
type Stem<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
type WithFew<Key> = Key extends `${infer Base}_other` ? Key | `${Base}_few` : Key;

export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/** A feature's words in both languages, as a hook. A missing Romanian key or plural won't compile. */
export function defineText<English extends Words>(
  namespace: string,
  words: { en: English; ro: Record<WithFew<keyof NoInfer<English> & string>, string> },
) {
  i18n.addResourceBundle('en', namespace, words.en);
  i18n.addResourceBundle('ro', namespace, words.ro);
  return function useText() {
    return useTranslation(namespace).t as Translate<Stem<keyof English & string>>;
  };
}

/** Gives a table of words the keys `prefix.key`. */
export const under = <Prefix extends string, Table extends Words>(prefix: Prefix, table: Table) =>
  Object.fromEntries(
    Object.entries(table).map(([key, word]) => [`${prefix}.${key}`, word]),
  ) as Record<`${Prefix}.${keyof Table & string}`, string>;

export const useLanguage = () => useTranslation().i18n.language as Language;
