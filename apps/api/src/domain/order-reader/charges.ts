import type { PaymentMethod, Side } from '@drumbun/shared/contracts/common';
import type { ReadOrder } from '@drumbun/shared/contracts/order-entry';
import { CURRENCY_WORDS, currencyIn } from '../money/currency-words.ts';
import { readingsOf } from '../typed/numbers.ts';
import { pattern, type Match, type Message } from './message.ts';

type Purpose = 'codAmount' | 'price' | 'value';
type Charges = Omit<ReadOrder, Side | 'parcels' | `requested${string}`> & { value?: number };

const CURRENCY = Object.values(CURRENCY_WORDS)
  .map(({ source }) => source)
  .join('|');
const FIGURE = /\d{1,3}(?:[.,]\d{3})+(?:[.,]\d{2})?|\d\s\d{3}|\d{1,6}(?:[.,]\d{1,2})?/;

const COD = pattern`ramburs\w* | ra?mb | c\.?o\.?d | (?:on|at|upon)\sdelivery | incas\w+ | recuper\w+
  | collect(?!\sfrom) | la\s(?:livrare|destinatie|primire|predare) | de\s(?:luat|primit|dat)`;
const PRICE = pattern`pret\w* | transport\w* | cost\w* | taxa | tarif\w* | price | shipping | carriage
  | postage | fee | charge | quoted? | platit | achitat | paid`;
const VALUE = pattern`valoare\w* | valoreaza | asigura\w+ | valued? | worth | insured`;
const PURPOSE = pattern`\b(?:(?<codAmount>${COD}) | (?<price>${PRICE}) | (?<value>${VALUE}))(?![a-z])`;

const AMOUNTS = [
  pattern`(?<!\d)(?<unit>[£€])(?<figure>${FIGURE})(?!\d)`,
  pattern`(?<!\d[.,]?)(?<figure>${FIGURE})\s?(?:de\s)?(?<unit>${CURRENCY})(?![a-z])`,
  pattern`(?<![a-z])(?<unit>[£€]|gbp|eur|ron)\s?(?<figure>${FIGURE})(?!\d)`,
  pattern`(?<=\b(?:ramburs(?:ul)?|ra?mb|c\.?o\.?d\.?|cash\son\sdelivery|incasat|pret|price:)(?:\sde|\sof)?[\s:=-]{0,3})
    (?!\d{5})(?<figure>${FIGURE})(?![.,]?\d|\s?(?:k[gi]|colet|pachet|parcel|box))`,
];
const NO_COD = pattern`\b(?:fara|no|nu\s(?:are|e|este|am)|without|zero)\s(?:ramburs|cod\b(?!\spostal)|cash\son\sdelivery)
  | \b(?:ramburs|cod)\s?[:-]\s?(?:nu|no|none|fara)\b | \bnothing\sto\s(?:collect|pay) | \bnimic\sde\sincasat`;

const METHODS: [PaymentMethod, RegExp][] = [
  ['transfer', /\b(?:transfer|virament|revolut|in cont|prin banca)\b/],
  ['free', /\b(?:gratuit|gratis|free of charge|no charge|payment: free)\b/],
  ['cash', /\b(?:cash|numerar|kes)\b/],
];
const PAYERS: [Side, RegExp][] = [
  [
    'recipient',
    /\b(?:plat\w+|achit\w+)(?: transport\w*)?:? (?:de |la )?(?:destinat|livrare|primire)|(?:recipient|receiver) (?:pays|will pay)|paid by (?:the )?rec/,
  ],
  [
    'sender',
    /\b(?:plat\w+|achit\w+)(?: transport\w*)?:? (?:de |la )?(?:expeditor|ridicare|preluare|eu\b)|sender (?:pays|will pay)|paid by (?:the )?sender/,
  ],
];

const firstNamed = <Value>(choices: [Value, RegExp][], text: string) =>
  choices.find(([, words]) => words.test(text))?.[0];

export function takeCharges(message: Message): Charges {
  const charges: Charges = {
    codAmount: message.take(NO_COD).length > 0 ? 0 : undefined,
    paymentMethod: firstNamed(METHODS, message.rest),
    payer: firstNamed(PAYERS, message.rest),
    unsure: [],
  };
  // "The recipient pays" introduces nobody.
  for (const [, words] of PAYERS) message.take(new RegExp(`(?:${words.source})\\w*`, 'g'));

  const amounts = AMOUNTS.flatMap((form) => message.take(form)).flatMap((match) => {
    const { figure = '', unit = '' } = match.groups;
    // Money has at most two decimals, so a separator before three digits marks thousands.
    const amount = readingsOf(figure).at(-1);
    if (amount === undefined) return [];
    return { amount, currency: currencyIn(unit), purpose: purposeOf(message, match) };
  });
  const unexplained = amounts.filter(({ purpose }) => !purpose);

  for (const purpose of ['codAmount', 'price', 'value'] as const) {
    if (charges[purpose] !== undefined) continue;
    const stated = amounts.filter((each) => each.purpose === purpose);
    // Of two amounts for one purpose, the later is usually a correction.
    const chosen = stated.at(-1) ?? (purpose === 'value' ? undefined : unexplained.shift());
    if (!chosen) continue;
    charges.currency ??= chosen.currency;
    // An order has one currency, and we never convert.
    const fits = !chosen.currency || chosen.currency === charges.currency;
    if (fits) charges[purpose] = chosen.amount;
    if (purpose !== 'value' && (!fits || stated.length !== 1)) charges.unsure.push(purpose);
    if (chosen.amount > 0 && !chosen.currency) charges.unsure.push('currency');
  }
  return charges;
}

function purposeOf(message: Message, match: Match): Purpose | undefined {
  const { before, after } = message.around(match);
  const purposesIn = (words = '') =>
    [...words.replace(NO_COD, '').matchAll(PURPOSE)].map(
      ({ groups = {} }) => Object.keys(groups).find((name) => groups[name]) as Purpose,
    );
  // A word beyond another figure speaks of that one.
  const NEXT_ITEM = /[\d+]| (?:si|and|plus) /;
  const leading = purposesIn(before.split(NEXT_ITEM).at(-1));
  return leading.at(-1) ?? purposesIn(after.split(NEXT_ITEM)[0])[0];
}
