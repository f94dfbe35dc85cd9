import { fold } from '@drumbun/shared/rules/text';
import { uniq } from 'es-toolkit';

/** Stands in `rest` for each character that has been read. */
export const TAKEN = '¤';

export interface Span {
  start: number;
  end: number;
}
export interface Match extends Span {
  groups: Partial<Record<string, string>>;
}

/** A global pattern from a template. Its layout is ignored, so a space is written `\s`. */
export const pattern = (parts: TemplateStringsArray, ...inserts: (string | RegExp)[]) =>
  new RegExp(
    String.raw(
      parts,
      ...inserts.map((insert) => `(?:${typeof insert === 'string' ? insert : insert.source})`),
    ).replace(/\s+/g, ''),
    'g',
  );

const DATE = String.raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{2,4})?`;
const TIME = String.raw`\d{1,2}:\d{2}(?::\d{2})?(?:\s?[ap]\.?\s?m\.?)?`;
const STAMP = `(?:${DATE},? ${TIME}|${TIME}(?:,? ${DATE})?)`;
const CHAT_HEADER = new RegExp(`(?:\\[${STAMP}\\]|^ ?${STAMP} -) ?(?:([^:\\n]{1,40}):)?`, 'gim');

/** A pasted text, from which each reader takes its own parts so that no other reads them again. */
export class Message {
  /** As typed, without chat headers and decoration. */
  readonly text: string;
  /** `text` in lower case without diacritics, character for character. */
  readonly plain: string;
  /** What is left of `plain`. */
  rest: string;
  /** The name or number in the first chat header. */
  readonly author: string | undefined;
  /** The dates in the chat headers, as typed. */
  readonly datesWritten: string[];

  constructor(pasted: string) {
    const tidy = pasted
      .normalize('NFC')
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      .replace(/\p{Cf}|\p{Variation_Selector}/gu, '')
      .replace(/[^\S\n]/g, (space) => (space === '\t' ? ', ' : ' '))
      .replace(/\p{Pd}/gu, '-')
      .replace(/[‘’]/g, "'");
    const headers = [...tidy.matchAll(CHAT_HEADER)];
    this.author = headers[0]?.[1]?.replace('~', '').trim();
    this.datesWritten = uniq(headers.flatMap(([header]) => header.match(DATE)?.[0] ?? []));
    this.text = tidy
      .replace(CHAT_HEADER, '')
      .replace(/[→➡⇒]/g, '->')
      .replace(/(?<=\d ?)[*×](?= ?\d)/g, 'x')
      .replace(/[*~¤]|(?<!\w)_|_(?![\w@])/g, '')
      .replace(/\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|[•|]/gu, ',')
      .replace(/ +/g, ' ')
      .replace(/^[ ,]+| $/gm, '');
    this.plain = this.text.replace(/[^ a-z\d]/g, (letter) => fold(letter)[0] ?? ' ');
    this.rest = this.plain;
  }

  find(wanted: RegExp): Match[] {
    return [...this.rest.matchAll(wanted)].map(({ index, 0: whole, groups = {} }) => ({
      start: index,
      end: index + whole.length,
      groups,
    }));
  }

  take(wanted: RegExp): Match[] {
    return this.find(wanted).map((match) => this.claim(match));
  }

  claim<S extends Span>(span: S): S {
    const { start, end } = span;
    this.rest = this.rest.slice(0, start) + TAKEN.repeat(end - start) + this.rest.slice(end);
    return span;
  }

  typed({ start, end }: Span): string {
    return this.text.slice(start, end);
  }

  /** The words on each side of a span, as far as its clause goes. */
  around({ start, end }: Span) {
    const CLAUSE_END = /[\n;!?]|[,.]\s/;
    return {
      before:
        this.plain
          .slice(Math.max(0, start - 60), start)
          .split(CLAUSE_END)
          .at(-1) ?? '',
      after: this.plain.slice(end, end + 40).split(CLAUSE_END)[0] ?? '',
    };
  }
}
