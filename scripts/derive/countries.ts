/** The EU and the UK, with the small territories that are reached through them. */
export const OPEN_COUNTRIES = new Set(
  (
    'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK ' +
    'GB GG IM JE AX MC SM VA'
  ).split(' '),
);

export const COVERED_COUNTRIES = new Set([
  ...OPEN_COUNTRIES,
  ...'AD AL BA CH GI LI MD ME MK NO RS UA XK'.split(' '),
]);
