import { read } from './pasted-messages/labelled.ts';

const ORDER = 'de la Ana Pop, Siret, 0740000101 pt Ion Pop, 14 Oak Road, LU1 2BQ, 1 colet 5 kg';
const short = (window) =>
  window && `${window.from ? 'on' : 'by'} ${window.to.slice(5, 10).split('-').reverse().join('/')}`;

// Made-up and model-labelled. They are read on Wednesday 13 January 2027.
test.each([
  ['până vineri', undefined, 'by 15/01'],
  ['by 14/02', undefined, 'by 14/02'],
  ['Trebuie să ajungă până pe 14.02', undefined, 'by 14/02'],
  ['needs to be there before Monday', undefined, 'by 17/01'],
  ['sa ajunga cel tarziu pe 3 martie', undefined, 'by 03/03'],
  ['deliver on the 2nd of February', undefined, 'on 02/02'],
  ['Please collect by Feb 1st', 'by 01/02', undefined],
  ['mâine ai de luat coletul', 'on 14/01', undefined],
  ['ridicare joi, livrare luni', 'on 14/01', 'on 18/01'],
  ['pick up tomorrow and deliver by Sunday', 'on 14/01', 'by 17/01'],
  ['Joi 21.01.2027 ora 10:30 ridicați', 'on 21/01', undefined],
  ['[10:41, 13/01/2027] Ana: veniți poimâine', 'on 15/01', undefined],
])('"%s" asks for a pickup %s and a delivery %s', (words, pickup, delivery) => {
  const { requestedPickup, requestedDelivery, unsure, ...order } = read(`${ORDER}\n${words}`);

  expect([short(requestedPickup), short(requestedDelivery)]).toEqual([pickup, delivery]);
  expect(unsure).toContain(pickup ? 'requestedPickup.to' : 'requestedDelivery.to');
  expect(read(ORDER)).toMatchObject(order);
});

test.each([
  'pt vineri',
  'nu e acasă până vineri',
  "can't deliver on Friday",
  'ridicare joi sau vineri',
  'livrare joi. Livrare vineri',
  'deliver next Friday',
  'livrare după 20/01',
  'ridicare miercuri',
  'plătesc până vineri',
  'by 02/14',
  'by 31/02',
  'până pe 10.01.2027',
  'să ajungă până la 10.03',
  'livrare în 2 luni',
  'livrare în Sâmbăta de Sus',
  'deliver to 3 Friday Street',
  'delivery: 12/3 Leith Walk',
  'ridicare de pe 1 Martie nr 5',
  'ridicare 2.03 kg',
  'delivery friday@example.com',
  '[10:41, 11/01/2027] Ana: ridicați mâine',
])('"%s" asks for no certain day', (words) => {
  const { requestedPickup, requestedDelivery } = read(`${ORDER}\n${words}`);

  expect([requestedPickup, requestedDelivery]).toEqual([undefined, undefined]);
});

test("a day is that of the party's own clocks", () => {
  expect(read(`${ORDER}\nridicare joi, livrare până luni`)).toMatchObject({
    requestedPickup: { from: '2027-01-13T22:00:00.000Z', to: '2027-01-14T21:59:00.000Z' },
    requestedDelivery: { from: null, to: '2027-01-18T23:59:00.000Z' },
  });
});
