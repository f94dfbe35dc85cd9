import { sortBy, sum } from 'es-toolkit';
import { pattern, type Match, type Message } from './message.ts';
import { GOODS } from './vocabulary.ts';

const NUMBER_WORDS = [
  'un|o|una|unul?|altul|alta|one|an?|another',
  'doua|doi|two',
  'trei|three',
  'patru|four',
  'cinci|five',
  'sase|six',
  'sapte|seven',
  'opt|eight',
  'noua|nine',
  'zece|ten',
];
const PIECE = pattern`col(?:et|ete|etel)? | pach(?:et|ete|etel)? | cuti[ei] | geanta | genti | saci? | sacos[aei] | bagaje?
  | valiz[ae] | trolere? | geamantane? | buc(?:ata|ati)? | bax(?:uri)? | bidon | bidoane | plic(?:uri)? | paleti?
  | lada | lazi | biciclet[ae] | televizor | parcels? | packages? | box(?:es)? | bags? | sacks? | (?:suit)?cases?
  | pieces? | pcs? | items? | envelopes? | pallets? | cartons? | crates? | holdalls? | bikes? | bicycles?`;
const SIZE = 'singur|singura|big|large|small|medium|heavy|little|more|cardboard|single';
const PIECES = pattern`\b(?<count>\d{1,2}(?:\s?x)?\s?|${NUMBER_WORDS.join('|')}\s)(?<!\n)(?:de\s|${SIZE}\s)?${PIECE}\b(?!:\s?\d+\s*(?:$|[\n,]))`;
/** The second piece in "un colet de 20 kg și unul de 8". */
const ONE_MORE =
  /(?<=\b(?:si|and) )(?<count>(?:unul|una|altul|alta|one|another) )(?=(?:de|of) \d)/g;
const LABELLED_PIECES = pattern`\b(?:(?:nr|numar|no)\.?\s(?:de\s|of\s)?)?(?:${PIECE}|qty|quantity|cantitate)\s?[:=x-]?\s?
  (?<count>\d{1,2})\b(?![.,]\d|\s?(?:de\s)?k)`;

const KILOS = /\d{1,4}(?:[.,]\d{1,2})?/;
const WEIGHT = pattern`(?<!\d[.,]?)
  (?:(?<times>\d{1,2})\s?x\s? | (?<others>(?:${KILOS}(?:\s?\+\s?|\s(?:si|and)\s)){1,9}) | (?<least>${KILOS})-)?
  (?<kg>${KILOS})\s?(?:de\s)?(?:kgs?|kilograme?|kilograms|kilos?|kile|kil|k)\b`;
const LABELLED_WEIGHT = pattern`\b(?:greutate(?:a|\stotala)?|weight|kg)[\s:=-]{1,3}(?<kg>${KILOS})\b`;

const CONTENTS =
  /(?<=\b(?:continut|contin|contine|descriere|contents?|contains?|containing|description)\b ?:? ?)[a-z][^\n.;¤]{1,150}?(?=,? *(?:$|[\n.;¤]|\b(?:de la|from|pt|pentru|for|to|ramburs|cod|exp\w*|dest\w*)\b))/g;
const LIST_OF_GOODS = pattern`\b${GOODS}(?:(?:,\s?|\s(?:si|and|&|\+)\s|\s)${GOODS})*\b`;

export function takeParcel(message: Message) {
  const counted = sortBy([...message.take(PIECES), ...onesMore(message)], ['start']);
  const stated = message.take(WEIGHT);
  const weights = stated.length > 0 ? stated : message.take(LABELLED_WEIGHT);
  const count =
    countOf(message, counted.length > 0 ? counted : message.take(LABELLED_PIECES)) ||
    sum(weights.map(({ groups }) => Number(groups.times ?? 0)));
  const { kg, certain } = weightOf(message, weights, counted, count);
  const [contents] = [...message.take(CONTENTS), ...message.take(LIST_OF_GOODS)];

  return {
    count: count || undefined,
    weightKg: Math.round(kg * 100) / 100 || undefined,
    description: contents && message.typed(contents),
    unsure: certain ? [] : ['parcels.0.weightKg'],
  };
}

/** "2 colete, unul de 20 kg și unul de 8" has counted them already. */
const onesMore = (message: Message) =>
  /(?<!\b(?:si|and) )\b(?:unul|una|one) (?:de|of) \d/.test(message.rest)
    ? []
    : message.take(ONE_MORE);

const piecesIn = ({ groups: { count = '' } }: Match) =>
  parseInt(count) || NUMBER_WORDS.findIndex((words) => pattern`^${words}\s`.test(count)) + 1;

/** "2 boxes and a bag" are three pieces; "3 parcels: 2 boxes and a bag" are the same three. */
function countOf(message: Message, counted: Match[]): number {
  let [most, listed] = [0, 0];
  counted.forEach((match, index) => {
    const between = message.plain.slice(counted[index - 1]?.end, match.start);
    const continuesList = /(?:\b(?:si|and|plus|inca)|[+&])\s*$|^(?: [\w .]+kg)?[,\n]\s*$/.test(
      between,
    );
    listed = piecesIn(match) + (continuesList ? listed : 0);
    most = Math.max(most, listed);
  });
  return most;
}

function weightOf(message: Message, weights: Match[], counted: Match[], count: number) {
  const readings = weights.map((match) => {
    const { kg = '', others = '', times, least } = match.groups;
    const { before, after } = message.around(match);
    const isEach =
      /(?:\b(?:cate|fiecare|each)(?: [a-z]+){0,2}|\b[ax]|@) ?$/.test(before) ||
      /^ ?(?:fiecare|each|apiece|bucata|per |pe (?:colet|buc)|\/ ?(?:colet|buc|box))/.test(after);
    const own = counted.findLast(({ end }) => end <= match.start);
    const pieces = own && weights.length > 1 ? piecesIn(own) : count || 1;
    const figures = `${others} ${kg}`.replaceAll(',', '.').match(/[\d.]+/g) ?? [];
    return {
      kg: sum(figures.map(Number)) * Number(times ?? (isEach ? pieces : 1)),
      isTotal: /total|in tot|impreuna|altogether/.test(
        before.split(/\d/).at(-1) + after.replace(/[a-z :]*\d.*/, ''),
      ),
      isCorrection: /de fapt|scuze|pardon|corect|actually|sorry/.test(
        message.plain.slice(Math.max(0, match.start - 30), match.start),
      ),
      // "2 colete de 10 kg" may weigh ten kilos or twenty.
      certain: !least && (isEach || pieces === 1 || !/\b(?:de|of) $/.test(before)),
    };
  });
  return (
    readings.findLast(({ isTotal, isCorrection }) => isTotal || isCorrection) ?? {
      kg: sum(readings.map(({ kg }) => kg)),
      certain: readings.every(({ certain }) => certain) && readings.length <= Math.max(1, count),
    }
  );
}
