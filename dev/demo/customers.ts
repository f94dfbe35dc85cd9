import type { RequestOf } from '@drumbun/shared/contracts/endpoint';
import { ordersApi } from '@drumbun/shared/contracts/orders';
import { Faker, en } from '@faker-js/faker';

// Real towns and postcodes; made-up people.
const FIRST_NAMES =
  'Maria Ion Elena Ștefan Ioana Gheorghe Andreea Mihai Viorica Cătălin Alina Dumitru Roxana Florin Mădălina Petru'.split(
    ' ',
  );
const FAMILIES =
  'Pop Rusu Cojocaru Moroșan Ursu Lungu Nistor Țăranu Bodnar Chira Puiu Sârbu Florea Avram Mironescu Căruntu'.split(
    ' ',
  );
const BUCOVINA = [
  'Vicovu de Sus',
  'Rădăuți',
  'Fălticeni',
  'Gura Humorului',
  'Siret',
  'Marginea',
  'Cajvana',
  'Bosanci',
  'Solca',
  'Arbore',
  'Salcea',
  'Milișăuți',
  'Putna',
];
const ROMANIAN_STREETS = [
  'Str. Principală',
  'Str. Bisericii',
  'Str. Ștefan cel Mare',
  'Str. Morii',
  'Str. Școlii',
];
const ENGLAND = [
  ['Luton', 'LU1 2BQ'],
  ['Harrow', 'HA1 2XY'],
  ['Northampton', 'NN1 2AW'],
  ['Birmingham', 'B2 4RN'],
  ['Coventry', 'CV1 5DZ'],
  ['Leicester', 'LE1 6EJ'],
  ['London', 'E15 1NG'],
  ['London', 'NW9 9HN'],
  ['Ilford', 'IG1 1AT'],
  ['Watford', 'WD17 2UB'],
  ['Milton Keynes', 'MK9 3ES'],
  ['Maidstone', 'ME15 6AT'],
  ['Croydon', 'CR0 1TY'],
] as const;
const ENGLISH_STREETS = ['Oak Road', 'Station Road', 'Mill Lane', 'Victoria Street', 'Park Avenue'];
const GOODS = [
  'Haine și încălțăminte',
  'Zacuscă și dulceață',
  'Jucării',
  'Cărți',
  'Scule',
  'Cadouri',
  'Piese auto',
  'Covor țesut',
];
const NOTES = [
  'Sunați cu 30 de minute înainte.',
  'Casa cu poarta verde, după biserică.',
  'Fragil: borcane.',
];

export type Lane = 'outbound' | 'homebound' | 'local';

/** Families with one home in Bucovina and one in England, who send to each other again and again. */
export function customers(seed: number) {
  const { helpers, number, datatype } = new Faker({ locale: en, seed });
  const any = <T>(list: readonly T[]) => helpers.arrayElement(list);
  const upTo = (max: number) => number.int({ min: 1, max });

  const families = Array.from({ length: 90 }, (_, index) => {
    const family = any(FAMILIES);
    const [locality, postcode] = any(ENGLAND);
    return {
      home: {
        name: `${any(FIRST_NAMES)} ${family}`,
        phone: `+40${740_000_101 + index}`,
        address: `${any(ROMANIAN_STREETS)} ${upTo(180)}`,
        locality: any(BUCOVINA),
        county: 'Suceava',
        country: 'RO',
      },
      abroad: {
        name: `${any(FIRST_NAMES)} ${family}`,
        phone: `+44${7_400_123_401 + index}`,
        email: `customer${index}@example.com`,
        address: `${upTo(90)} ${any(ENGLISH_STREETS)}`,
        locality,
        postcode,
        country: 'GB',
      },
    };
  });

  return function nextOrder(lane: Lane): RequestOf<typeof ordersApi.create>['body'] {
    const { home, abroad } = any(families);
    const parties = {
      outbound: {
        sender: home,
        recipient: abroad,
        ...any([
          { currency: 'GBP', payer: 'recipient' },
          { currency: 'RON', payer: 'sender' },
        ] as const),
      },
      homebound: { sender: abroad, recipient: home, currency: any(['GBP', 'GBP', 'EUR'] as const) },
      local: {
        sender: home,
        recipient: any(families.filter((other) => other.home.locality !== home.locality)).home,
        currency: 'RON' as const,
      },
    };
    const count = upTo(3);
    return {
      ...parties[lane],
      parcels: [
        { count, weightKg: count * (4 + upTo(14)), description: any(GOODS), value: 10 * upTo(15) },
      ],
      codAmount: datatype.boolean(0.25) ? 10 * (2 + upTo(20)) : 0,
      paymentMethod: datatype.boolean(0.78)
        ? 'cash'
        : any(['transfer', 'transfer', 'transfer', 'free'] as const),
      notes: datatype.boolean(0.25) ? any(NOTES) : '',
    };
  };
}
