export const COUNTRY_WORDS = {
  RO: /romania|ro/,
  GB: /uk|gb|anglia|england|scotia|scotland|wales|marea\sbritanie|regatul\sunit|united\skingdom/,
  IE: /irlanda|ireland/,
  DE: /germania|germany|deutschland/,
  IT: /italia|italy/,
  ES: /spania|spain|espana/,
  FR: /franta|france/,
  BE: /belgia|belgium/,
  NL: /olanda|netherlands|holland/,
  AT: /austria/,
  HU: /ungaria|hungary/,
  PT: /portugalia|portugal/,
  DK: /danemarca|denmark/,
  MD: /(?:republica|rep\.?)\smoldova/,
};

const WHOLE_NAMES = Object.entries(COUNTRY_WORDS).map(([code, words]) => ({
  code,
  name: new RegExp(`^(?:${words.source})$`),
}));

/** The code of the country that a folded text names, and says nothing more. */
export const countryNamed = (text: string) => WHOLE_NAMES.find(({ name }) => name.test(text))?.code;
