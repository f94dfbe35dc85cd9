import { orderEntryApi } from '@drumbun/shared/contracts/order-entry';
import fc from 'fast-check';
import { fieldsReadFrom, labelledMessages, read } from './pasted-messages/labelled.ts';

const messages = ['romanian.txt', 'english.txt', 'mixed.txt'].flatMap(labelledMessages);

test.each(messages)('reads message $#', ({ text, expected }) => {
  expect({ text, ...fieldsReadFrom(text) }).toEqual({ text, ...expected });
});

test.each(['\r\n', '\r', '\u2028'])('lines may end in %j', (ending) => {
  for (const { text } of messages) expect(read(text.replaceAll('\n', ending))).toEqual(read(text));
});

test('reads emails, map links, contents and who pays how', () => {
  expect(
    read(`de la Ana Pop Ana.Pop@example.com 0740000101 https://maps.google.com/?q=47.926,25.648
      pt Ion Pop 07400123401, 1 colet 5 kg, haine si dulciuri, plateste destinatarul prin transfer`),
  ).toMatchObject({
    sender: { email: 'ana.pop@example.com', lat: 47.926, lon: 25.648 },
    parcels: [{ description: 'haine si dulciuri' }],
    payer: 'recipient',
    paymentMethod: 'transfer',
    unsure: [],
  });
});

test.each([
  ['2 colete de 10 kg', 'parcels.0.weightKg'],
  ['un colet, 60 lire', 'codAmount'],
  ['ramburs 60', 'currency'],
  ['ramburs 60 lire, transport 100 lei', 'price'],
  ['de la Ana Pop din Dumbrava', 'sender.locality'],
  ['de la Ana Pop 0740000101 sau 0740000102', 'sender.phone'],
  ['Ana Pop 0740000101\nIon Pop 07400123401', 'recipient.name'],
])('"%s" leaves %s in doubt', (text, field) => {
  expect(read(text).unsure).toContain(field);
});

test('a jumble of messages gives a valid answer, with no number that was not in it', () => {
  const words = messages.flatMap(({ text }) => text.split(' '));
  const jumble = fc.array(
    fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...words) }, fc.string({ unit: 'grapheme' })),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(jumble, (parts) => {
      const text = parts.join(' ');
      const { sender, recipient, codAmount, price } = orderEntryApi.parse.response.parse(
        read(text),
      );
      for (const number of [sender.phone?.slice(-7), recipient.phone?.slice(-7), codAmount, price])
        expect(`0${text}`.replace(/\D/g, '')).toContain(String(number ?? '').replace(/\D/g, ''));
    }),
    { seed: 8, numRuns: 300 },
  );
});
