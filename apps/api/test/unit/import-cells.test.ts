import { AppError } from '@drumbun/shared/errors/app-error';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ro } from 'date-fns/locale/ro';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { numberIn } from '../../src/domain/imports/cells.ts';
import { dateIn } from '../../src/domain/typed/dates.ts';
import { orderTableIn } from '../../src/domain/imports/order-table.ts';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

test('an amount reads the same in every local spelling', () => {
  const spelling = fc.record({
    locale: fc.constantFrom('ro-RO', 'en-GB', 'pl-PL', 'de-CH'),
    useGrouping: fc.boolean(),
    unit: fc.constantFrom('', ' lei', ' EUR', '£'),
  });
  fc.assert(
    fc.property(fc.nat(99_999_999), spelling, (minor, { locale, useGrouping, unit }) => {
      const typed = (minor / 100)
        .toLocaleString(locale, { useGrouping, minimumFractionDigits: 2 })
        .replace(/\s/g, ' ');
      expect(numberIn(typed + unit)).toBe(minor / 100);
    }),
  );
});

test('a date reads the same in every day-first, year-first and named-month spelling', () => {
  const patterns = fc.constantFrom(
    'yyyy-MM-dd',
    'yyyyMMdd',
    'dd.MM.yyyy',
    'd/M/yy',
    'd-MMM-yy',
    'EEEE, d MMMM yyyy',
    'MMMM d, yyyy',
  );
  fc.assert(
    fc.property(fc.nat(3000), patterns, fc.constantFrom(ro, enGB), (days, pattern, locale) => {
      const date = new Date(2026, 0, days);
      expect(dateIn(format(date, pattern, { locale }))).toEqual({
        day: format(date, 'yyyy-MM-dd'),
      });
    }),
  );
});

test('any text is either read or refused by name', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0129.,:/- £mait') }),
      fc.constantFrom(numberIn, dateIn),
      (text, read) => {
        const [error, value] = attempt(() => read(text));
        expect(error ? error instanceof AppError : !Number.isNaN(value)).toBe(true);
      },
    ),
  );
});

test('sides in merged cells apply to the columns under them', () => {
  const { fields } = orderTableIn([
    ['Expeditor', '', 'Destinatar', '', 'Kg'],
    ['Nume', 'Telefon', 'Nume', 'Telefon', ''],
    ['Ana', '0740000101', 'Ion', '0740000102', 3],
  ]);

  expect(fields).toEqual([
    'sender.name',
    'sender.phone',
    'recipient.name',
    'recipient.phone',
    'weightKg',
  ]);
});
