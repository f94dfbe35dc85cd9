import { fold, matcherFor } from '../src/rules/text.ts';

const order = fold('BE300012 Ștefan Pop +40230555101 Str. Morii 12-14, Rădăuți');

test.each(['', 'STEFAN radauti', '12-14', '00012', '0230 555 101', '0040-230-555', 'pop 0230555'])(
  'a search for "%s" finds the order',
  (search) => expect(matcherFor(search)(order)).toBe(true),
);

test.each(['stefan siret', '0231', '00014', '()'])('a search for "%s" does not', (search) =>
  expect(matcherFor(search)(order)).toBe(false),
);
