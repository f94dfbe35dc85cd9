import fc from 'fast-check';
import { formatPhone, toE164 } from '../src/rules/phone.ts';

const RUNS = { seed: 3, numRuns: 300 };

test('a Romanian or British mobile comes out the same however it is typed', () => {
  const number = fc.oneof(
    fc.tuple(fc.constant('40'), fc.stringMatching(/^7[2-6]\d{7}$/)),
    fc.tuple(fc.constant('44'), fc.stringMatching(/^7[45]\d{8}$/)),
  );
  fc.assert(
    fc.property(number, fc.constantFrom('', ' ', '.', '-', '\u00a0'), ([code, digits], gap) => {
      const grouped = digits.replace(/\d{3}(?=\d)/g, `$&${gap}`);
      for (const start of ['0', '', `+${code}${gap}`, `00${code}${gap}`, code, `+${code} (0)`])
        expect(toE164(start + grouped)).toBe(`+${code}${digits}`);
    }),
    RUNS,
  );
});

test('whatever is accepted survives being shown and saved again', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(\+[34]|0)\d{8,11}$/), (typed) => {
      const stored = toE164(typed);
      fc.pre(stored !== null);
      expect(toE164(formatPhone(stored))).toBe(stored);
    }),
    RUNS,
  );
});

test.each(['', '0740', '0740 000 10', '300123', '0740 000 101 999', 'no phone'])(
  '"%s" is refused',
  (typed) => {
    expect(toE164(typed)).toBeNull();
  },
);
