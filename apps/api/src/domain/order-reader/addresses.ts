import { COUNTRY_WORDS } from '../places/countries.ts';
import type { Mention } from './mention.ts';
import { pattern, type Message, type Span } from './message.ts';

/** A space within a line. */
const GAP = String.raw`[^\S\n]`;
const COMMA = `(?:,${GAP}?|${GAP})`;
const WORD = String.raw`(?!(?:nr|no|numarul|tel|telefon|pt|pentru|catre|din|in|la|jud|bl|bloc|to|for|from|at|and|is)\b)[a-zß][a-zß'-]{0,25}\.?`;
const HOUSE = String.raw`\d{1,4}(?:[a-z]|${GAP}?bis)?(?:[/-]\d{1,3})?\b`;
const NUMBER_SIGN = String.raw`(?:nr|no|n|numarul|numar)[.:]?${GAP}?`;
const IN_BLOCK = String.raw`(?:${COMMA}(?:bl|bloc|blocul|sc|scara|et|etaj|etajul|ap|apt|apartament|apartamentul)
  (?:\.${GAP}?|${GAP}|(?=\d))(?:[a-z]{0,2}\d{1,3}[a-z]?|[a-z]{1,2})\b){0,5}`;

const ROMANIAN_STREET =
  'str|strada|bd|bdul|b-dul|bld|blvd|bulevardul|calea|aleea|sos|soseaua|piata|splaiul|intrarea|drumul|fundatura|ulita|prelungirea';
const LATIN_STREET =
  'via|viale|piazza|corso|vicolo|largo|calle|carrer|avenida|avda|plaza|paseo|rua|rue|avenue|chaussee|boulevard|chemin|impasse';
const BRITISH_STREET = `road|rd|street|st|avenue|ave|av|lane|ln|close|cl|drive|dr|way|court|ct|crescent|cres|place|pl|gardens|gdns
  |grove|terrace|square|sq|hill|walk|row|mews|park|parade|green|rise|view|gate|boulevard|broadway|end|vale|croft|meadows?|estate|wharf|quay
  |approach|chase|circle|drove|fields?|heights|orchard|garth|dene|mead|yard|circus|highway|causeway`;
const FLAT = String.raw`(?:flat|apt|apartment|unit|room)\.?${GAP}?\w{1,4}\b`;

const namedStreet = (
  kinds: string,
) => pattern`\b${kinds}(?:[.:]${GAP}?|${GAP})(?:\d{1,2}${GAP}|de\sla\s)?
  (?:${WORD}(?:${GAP}${WORD}){0,4}(?:${GAP}1[89]\d\d)?${COMMA}${NUMBER_SIGN}?${HOUSE}
    | ${WORD}(?:${GAP}${WORD}){0,2}(?=$|[,;\n]|${GAP}bl) | ${WORD})${IN_BLOCK}`;

const STREETS: [form: RegExp, countries?: string[]][] = [
  [
    pattern`\b(?:[a-z-]{3,30}(?:stra(?:ss|ß)e|str\.?|weg|platz|gasse|allee|straat|laan|plein|gracht)
    | [a-z-]{3,30}${GAP}(?:stra(?:ss|ß)e|weg|platz|allee) | [a-z-]{3,30}er${GAP}str\.?)${GAP}?${HOUSE}`,
  ],
  [namedStreet(ROMANIAN_STREET), ['RO', 'MD']],
  [
    pattern`\b(?:${FLAT}${COMMA})?(?:(?:${WORD}${GAP}){1,2}(?:house|court)${COMMA})?${HOUSE}${COMMA}
      (?:${WORD}${GAP}){1,3}?${BRITISH_STREET}\b(?:${GAP}(?!st\b)${BRITISH_STREET}\b){0,2}
      (?:${GAP}(?:north|south|east|west)(?=,))?(?:${COMMA}${FLAT})?`,
    ['GB', 'IE'],
  ],
  [
    pattern`\b${HOUSE}${COMMA}(?:rue|avenue|boulevard|chemin|impasse)(?:${GAP}(?:de|la|du|des))*(?:(?:${GAP}${WORD}){1,3}(?=$|[,;\n]|${GAP}[\d¤])|${GAP}${WORD})`,
  ],
  [pattern`(?!via\s(?:bank|transfer|revolut|whatsapp))${namedStreet(LATIN_STREET)}`],
  [
    pattern`\b(?:${FLAT}${COMMA})?${HOUSE}${GAP}(?:the${GAP}${WORD}|[a-z]+(?:way|gate|side)\b)
    | \b${FLAT}${COMMA}(?:${WORD}${GAP}){1,2}(?:house|court)\b`,
    ['GB', 'IE'],
  ],
  // With no number, or no word for "street", it must fill its part of the line.
  [
    pattern`(?<=^|\n|[,:]\s)(?:(?:${WORD}${GAP}){1,2}(?:cottage|house|farm|lodge)${COMMA})?
    (?:${WORD}${GAP}){1,2}(?:road|rd|street|lane|avenue|close|drive|crescent)(?=$|[,\n])`,
    ['GB', 'IE'],
  ],
  [pattern`(?<=(?:address|adresa):?\s)${HOUSE}(?:${GAP}${WORD}){1,4}(?=$|[,\n])`],
];
const HOUSE_IN_VILLAGE = pattern`\b(?:casa${GAP})?(?:nr|numarul|no)[.:]?${GAP}?${HOUSE}${IN_BLOCK}`;

const UK_POSTCODE =
  /\b(?!(?:ap|et|sc) ?\d)[a-pr-uwyz][a-hk-y]?\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}\b/g;
const OTHER_POSTCODE =
  /\b\d{5,6}\b|\b(?!20[23])[1-9]\d{3}(?: ?(?!de|la|pt|in|to|si)[a-z]{2})?(?= [a-z]{3})/g;

export const takeUkPostcodes = (message: Message): Mention[] =>
  message.take(UK_POSTCODE).map((span) => ({
    ...span,
    kind: 'postcode',
    value: message
      .typed(span)
      .toUpperCase()
      .replace(/ ?(...)$/, ' $1'),
    countries: ['GB'],
  }));

/** All of an address that has a shape of its own, which is all but the locality. */
export function takeAddresses(message: Message): Mention[] {
  const typedAs = (kind: Mention['kind'], span: Span, countries?: string[]): Mention => ({
    ...span,
    kind,
    value: message.typed(span).replace(/\.$/, ''),
    countries,
  });
  return [
    ...STREETS.flatMap(([form, countries]) =>
      message.take(form).map((span) => typedAs('address', span, countries)),
    ),
    ...message.take(HOUSE_IN_VILLAGE).map((span) => typedAs('address', span)),
    ...message
      .take(OTHER_POSTCODE)
      .map((span) =>
        typedAs(
          'postcode',
          span,
          span.end - span.start === 6 && /\d$/.test(message.typed(span)) ? ['RO'] : undefined,
        ),
      ),
    ...Object.entries(COUNTRY_WORDS).flatMap(([value, words]) =>
      message
        .take(pattern`\b${words}\b`)
        .map((span): Mention => ({ ...span, kind: 'country', value, countries: [value] })),
    ),
  ];
}
