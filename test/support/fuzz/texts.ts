import fc from 'fast-check';

const WORDS = `Suceava Rădăuți Luton LU1 2BQ Str. nr jud. sat com. bl sector Road flat Ion Pop
  0740 +44 0040 000101 12 1,5 1.000 99999999999 0 -1 1e9 kg lei £ € ramburs colete x expeditor
  destinatar: to from tel a@b.ro [12:30] 31.02.2027 12/31/27 mâine 47.65 26.25 ° geo: ?q= !3d /@`;
const TRAPS = String.raw`constructor __proto__ toString null NaN Infinity % _ \ ' " $& $1 {0} {{a}}
  <b> =1+1 ../ ( ) [ * + ? | ; : , . - İ ß ﷽ ٣ ² ½ 🚐 中`;
const UNSEEN = [' ', '\t', '\n', '\r', '\u00a0', '\u200b', '\u202e', '\u0301', '\ufeff', '\x01'];

/** What our readers look for, and what trips up look-up tables, patterns, SQL and templates. */
const PIECES = [...`${WORDS} ${TRAPS}`.split(/\s+/), ...UNSEEN];

const piece = fc.constantFrom(...PIECES);
const cutTo = (length: number) => (text: string) => text.slice(0, length).toWellFormed();

/** Something repeated up to the limit, which is what makes a pattern backtrack. */
export const repetitiveText = (length: number) =>
  fc
    .tuple(piece, fc.array(piece, { minLength: 1, maxLength: 3 }), piece)
    .map(([start, unit, end]) => start.padEnd(length - end.length, unit.join('')) + end)
    .map(cutTo(length));

export const awkwardText = (maxLength: number) =>
  fc.oneof(
    { weight: 2, arbitrary: piece },
    {
      weight: 6,
      arbitrary: fc
        .array(fc.tuple(piece, fc.constantFrom(' ', ' ', '', ', ', '\n')), { size: 'medium' })
        .map((pairs) => pairs.flat().join(''))
        .map(cutTo(maxLength)),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }).map(cutTo(maxLength)) },
    { weight: 1, arbitrary: repetitiveText(maxLength) },
  );

/** The table with a few of its cells overwritten. */
export const spoiled = (rows: string[][]) =>
  fc
    .array(fc.tuple(fc.nat(rows.length - 1), fc.nat(), fc.oneof(piece, awkwardText(300))), {
      maxLength: 2 * rows.length,
    })
    .map((edits) =>
      rows.map((cells, index) =>
        edits.reduce(
          (row, [at, column, text]) => (at === index ? row.with(column % row.length, text) : row),
          cells,
        ),
      ),
    );

/** The file cut short, or with a few of its bytes overwritten. */
export const damaged = (file: Uint8Array) =>
  fc.oneof(
    fc.nat(file.length).map((length) => file.slice(0, length)),
    fc
      .array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { minLength: 1 })
      .map((edits) => edits.reduce((bytes, [at, byte]) => bytes.with(at, byte), file)),
  );
