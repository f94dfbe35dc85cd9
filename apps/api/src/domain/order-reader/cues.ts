import type { Side } from '@drumbun/shared/contracts/common';
import type { Mention } from './mention.ts';
import { pattern } from './message.ts';

/** Words that say whose details come next; `weight` is the cost of reading against them. */
export interface Cue {
  side: Side;
  weight: number;
}

/** A preposition reaches over a few words, as in "for my sister, Ana", but not past a sentence. */
const CLOSE_BY = String.raw`(?=[.:]?(?:[\s,:(-]+[a-z']+\.?){0,4}[\s,:(-]*$)`;
const ADJOINING = String.raw`(?=[\s:]*$)`;

const CUES: (Cue & { words: RegExp; before?: Mention['kind'][] })[] = [
  {
    side: 'sender',
    weight: 12,
    words: pattern`\b(?:exp|expedito\w+|ridica\w*|prelua\w+|incarcare|plecare|sender|shipper|pick(?:ed)?[\s-]?up|collection|collected
      | ma\snumesc | (?:numele|nr|numarul|tel|telefonul|adresa|datele)\.?\sme(?:u|a|le) | al\smeu | de\sla\smine | from\sme
      | my\s(?:name|number|phone|mobile|address|details) | mine\sis)\b`,
  },
  {
    side: 'recipient',
    weight: 12,
    words: pattern`(?<!\b(?:la|on|at)\s(?=livrare|delivery|destinatie))
      \b(?:dest|destina\w+|livra\w*|livreaza|predare|descarcare|primitor|recipient|receiver|consignee|deliver\w*|drop(?:[\s-]?off)?)\b`,
  },
  {
    side: 'sender',
    weight: 8,
    words: pattern`\b(?:de\s?la|from|din\spartea|trimis[ae]?\sde|sent\sby|luati?\sdin)\b${CLOSE_BY}`,
  },
  {
    side: 'sender',
    weight: 5,
    words: pattern`\b(?:eu|sunt|stau|locuiesc|i'?m|i\sam|i\slive|this\sis)\b${CLOSE_BY}`,
  },
  {
    side: 'sender',
    weight: 5,
    words: /\b(?:multumesc|mersi|thanks|thank you|regards)\W*$/g,
    before: ['name'],
  },
  { side: 'sender', weight: 8, words: pattern`\btrimite${ADJOINING}`, before: ['name'] },
  {
    side: 'recipient',
    weight: 8,
    words: pattern`(?:\b(?:pt|ptr|pentru|catre|spre|to|for|primeste|ajung[ae]|merge?|pana\s(?:in|la))\b|>)${CLOSE_BY}`,
  },
  {
    side: 'recipient',
    weight: 4,
    words: pattern`(?<!\b(?:de|stau?|sunt)\s)\b(?:la|lui)\b${CLOSE_BY}`,
    before: ['name', 'locality'],
  },
];

const namedAfterwards = (role: string, verbs: string) =>
  pattern`^[^\S\n]?(?:\(${role}\) | (?:-|e|este|is\sthe)\s${role}(?=$|[,.\n]) | ${verbs}\b(?!:?\s*$))`;

/** "Ion Pop (destinatar)" and "Ion Pop primește" speak of whoever came before. */
const AFTERWORDS: [Side, RegExp][] = [
  ['sender', namedAfterwards('expedito\\w+|sender', 'trimite|sends|is\\ssending')],
  ['recipient', namedAfterwards('destinatar\\w*|recipient|receiver', 'primeste|receives')],
];

/** What the unread words on each side of a mention say about it. */
export function cueFor(
  mention: Mention,
  previous: Mention | undefined,
  before: string,
  after: string,
): Cue | undefined {
  const [namedSide] = AFTERWORDS.find(([, words]) => after.search(words) === 0) ?? [];
  if (namedSide) return { side: namedSide, weight: 8 };

  const between = AFTERWORDS.reduce((text, [, words]) => text.replace(words, ''), before);
  // "John Smith from Leeds" says where he lives, not who sends.
  if (
    previous?.kind === 'name' &&
    mention.kind !== 'name' &&
    /^,? (?:from|de la|la) $/.test(between)
  )
    return;

  const heard = CUES.filter(({ before }) => before?.includes(mention.kind) ?? true)
    .flatMap((cue) => [...between.matchAll(cue.words)].map(({ index }) => ({ ...cue, index })))
    .sort((a, b) => a.index - b.index);
  const nearest = heard.findLast(({ weight }) => weight > 4) ?? heard.at(-1);
  if (!nearest) return;
  const agreeing = heard.filter(({ side }) => side === nearest.side);
  return { side: nearest.side, weight: Math.max(...agreeing.map(({ weight }) => weight)) };
}
