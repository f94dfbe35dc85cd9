/** Lower case without diacritics, so that "Ștefan", "Ştefan" and "stefan" compare equal. */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
