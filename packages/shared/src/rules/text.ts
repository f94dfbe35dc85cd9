/** Lower case without diacritics, so that "Ștefan", "Ştefan" and "stefan" compare equal. */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Tests a folded text for every word that was typed, or for the phone number however spelt. */
export function matcherFor(search: string) {
  const words = fold(search).split(/\s+/);
  // Phone numbers are stored without the 0 or 00 that people dial; last digits keep theirs.
  const stored = (digits: string) => digits.replace(/^(0(?=[1-9])|00(?=[1-9]\d{4}))/, '');
  const number = /^[\d\s+().-]+$/.test(search) && stored(search.replace(/\D/g, ''));
  return (folded: string) =>
    (!!number && folded.includes(number)) || words.every((word) => folded.includes(stored(word)));
}
