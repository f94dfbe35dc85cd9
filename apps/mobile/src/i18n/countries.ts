import { defineText } from './i18n';

// Hermes has no Intl.DisplayNames.
const en = {
  RO: 'Romania',
  GB: 'United Kingdom',
  AT: 'Austria',
  BE: 'Belgium',
  BG: 'Bulgaria',
  CH: 'Switzerland',
  CY: 'Cyprus',
  CZ: 'Czechia',
  DE: 'Germany',
  DK: 'Denmark',
  EE: 'Estonia',
  ES: 'Spain',
  FI: 'Finland',
  FR: 'France',
  GR: 'Greece',
  HR: 'Croatia',
  HU: 'Hungary',
  IE: 'Ireland',
  IT: 'Italy',
  LT: 'Lithuania',
  LU: 'Luxembourg',
  LV: 'Latvia',
  MD: 'Moldova',
  MT: 'Malta',
  NL: 'Netherlands',
  NO: 'Norway',
  PL: 'Poland',
  PT: 'Portugal',
  SE: 'Sweden',
  SI: 'Slovenia',
  SK: 'Slovakia',
};
const useText = defineText('countries', {
  en,
  ro: {
    RO: 'România',
    GB: 'Regatul Unit',
    AT: 'Austria',
    BE: 'Belgia',
    BG: 'Bulgaria',
    CH: 'Elveția',
    CY: 'Cipru',
    CZ: 'Cehia',
    DE: 'Germania',
    DK: 'Danemarca',
    EE: 'Estonia',
    ES: 'Spania',
    FI: 'Finlanda',
    FR: 'Franța',
    GR: 'Grecia',
    HR: 'Croația',
    HU: 'Ungaria',
    IE: 'Irlanda',
    IT: 'Italia',
    LT: 'Lituania',
    LU: 'Luxemburg',
    LV: 'Letonia',
    MD: 'Republica Moldova',
    MT: 'Malta',
    NL: 'Țările de Jos',
    NO: 'Norvegia',
    PL: 'Polonia',
    PT: 'Portugalia',
    SE: 'Suedia',
    SI: 'Slovenia',
    SK: 'Slovacia',
  },
});

export const COUNTRIES = Object.keys(en);

/** A country outside the list shows as its code. */
export function useCountryName() {
  const t = useText();
  return (code: string) => t(code as keyof typeof en);
}
