import fc from 'fast-check';
import { judgeScan, tallyOf, withPiece } from '../src/rules/piece-check.ts';
import { pieceCodeOf, readPieceCode } from '../src/rules/piece-code.ts';

const orderOf = (number, ...counts) => ({
  id: `order-${number}`,
  awb: `BUC${123_450 + number}`,
  parcels: counts.map((count) => ({ count })),
});

test('a code reads back in any case, whatever the keyboard made of its dash', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Z]{1,5}[1-9]\d{5,6}$/),
      fc.integer({ min: 1, max: 4950 }),
      fc.constantFrom('-', '/', 'ß', "'", ' ', ' - '),
      (awb, piece, dash) => {
        const typed = ` ${pieceCodeOf(awb, piece).toLowerCase().replace('-', dash)}\r\n`;
        expect(readPieceCode(typed)).toEqual({ awb, piece });
        expect(readPieceCode(awb)).toEqual({ awb, piece: null });
      },
    ),
    { seed: 8 },
  );
});

test.each([
  ['BUC123451-3', 'accepted'],
  ['BUC123452', 'accepted'],
  ['BUC123451-1', 'repeated'],
  ['BUC123451', 'which_piece'],
  ['BUC123451-4', 'no_such_piece'],
  ['BUC123451-0', 'no_such_piece'],
  ['BUC123459-1', 'wrong_parcel'],
  ['BUC1234511', 'wrong_parcel'],
  ['5941234567890', 'not_a_label'],
])('%s is %s', (typed, kind) => {
  const expected = [{ order: orderOf(1, 2, 1) }, { order: orderOf(2, 1) }];
  expect(judgeScan(expected, { 'order-1': [1] }, typed).kind).toBe(kind);
});

test('exactly the pieces that were never scanned are missing, whatever else was', () => {
  const scans = fc.array(fc.tuple(fc.nat(5), fc.nat(5)), { maxLength: 40 });
  const counts = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(counts, scans, (sizes, scanned) => {
      const expected = sizes.map((size, number) => ({ order: orderOf(number, size) }));
      const codes = scanned.map(([number, piece]) => `${orderOf(number).awb}-${piece}`);
      let seen = {};
      for (const code of codes) {
        const verdict = judgeScan(expected, seen, code);
        if (verdict.kind === 'accepted')
          seen = withPiece(seen, verdict.order.id, verdict.piece, true);
      }

      expect(tallyOf(expected, seen).map(({ missing }) => missing)).toEqual(
        sizes.map((size, number) =>
          [1, 2, 3, 4]
            .slice(0, size)
            .filter((piece) => !codes.includes(`${orderOf(number).awb}-${piece}`)),
        ),
      );
    }),
    { seed: 8 },
  );
});

test('an optional order is missed only once part of it has turned up', () => {
  const expected = [{ order: orderOf(1, 2), optional: true }];
  expect(tallyOf(expected, {})).toEqual([]);
  expect(tallyOf(expected, { 'order-1': [2] })).toMatchObject([{ found: [2], missing: [1] }]);
});
