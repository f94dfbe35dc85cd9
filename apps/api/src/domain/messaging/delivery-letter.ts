import type { Language, Side } from '@drumbun/shared/contracts/common';
import type { Company } from '@drumbun/shared/contracts/company';
import type { Order, Party } from '@drumbun/shared/contracts/order';
import { localityOf } from '@drumbun/shared/rules/address';
import { formatsFor } from '@drumbun/shared/rules/formats';
import { piecesOf, weightOf } from '@drumbun/shared/rules/parcels';
import { compact } from 'es-toolkit';
import type { Letter } from '../../common/email.ts';

const WORDS = {
  en: {
    subject: (awb: string) => `Parcel ${awb} was delivered`,
    heading: 'The parcel was delivered',
    greeting: (name: string) => `Hello ${name},`,
    sender: 'The parcel that you sent has arrived. Thank you for your trust.',
    recipient: 'Your parcel has arrived. Thank you for your trust.',
    waybill: 'Waybill',
    deliveredAt: 'Delivered',
    localTime: 'local time',
    from: 'From',
    to: 'To',
    pieces: 'Pieces',
    weight: 'Weight',
    button: "See the parcel's journey",
    footnote: (company: string) =>
      `You get this email because your address was given to ${company} for this parcel.`,
  },
  ro: {
    subject: (awb: string) => `Coletul ${awb} a fost livrat`,
    heading: 'Coletul a fost livrat',
    greeting: (name: string) => `Bună ziua, ${name}!`,
    sender: 'Coletul trimis de dumneavoastră a ajuns. Vă mulțumim pentru încredere.',
    recipient: 'Coletul dumneavoastră a ajuns. Vă mulțumim pentru încredere.',
    waybill: 'AWB',
    deliveredAt: 'Livrat',
    localTime: 'ora locală',
    from: 'De la',
    to: 'Către',
    pieces: 'Bucăți',
    weight: 'Greutate',
    button: 'Vedeți drumul coletului',
    footnote: (company: string) =>
      `Primiți acest email pentru că adresa a fost dată firmei ${company} pentru acest colet.`,
  },
};

interface Delivery {
  order: Order;
  side: Side;
  deliveredAt: string;
  company: Pick<Company, 'name' | 'timeZone'>;
  language: Language;
}

const nameAndTown = (party: Party) => compact([party.name, localityOf(party)]).join(', ');

export function deliveryLetter({ order, side, deliveredAt, company, language }: Delivery): Letter {
  const words = WORDS[language];
  const format = formatsFor(language, order.recipient.timeZone ?? company.timeZone);
  return {
    language,
    subject: words.subject(order.awb),
    heading: words.heading,
    paragraphs: [words.greeting(order[side].name), words[side]],
    details: [
      [words.waybill, order.awb],
      [words.deliveredAt, `${format.dateTime(deliveredAt)} (${words.localTime})`],
      [words.from, nameAndTown(order.sender)],
      [words.to, nameAndTown(order.recipient)],
      [words.pieces, format.number(piecesOf(order.parcels))],
      [words.weight, format.kg(weightOf(order.parcels))],
    ],
    button: { label: words.button, url: order.trackingUrl },
    footnote: words.footnote(company.name),
  };
}
