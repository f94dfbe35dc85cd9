import { side as sides } from '@drumbun/shared/contracts/common';
import type { ReadOrder, ReadParty } from '@drumbun/shared/contracts/order-entry';
import { toE164 } from '@drumbun/shared/rules/phone';
import { uniq } from 'es-toolkit';
import { takeAddresses, takeUkPostcodes } from './addresses.ts';
import { takeCharges } from './charges.ts';
import { takeContactDetails } from './contact-details.ts';
import type { LocalitiesNamed } from './mention.ts';
import { Message } from './message.ts';
import { takeNamesAndLocalities } from './names-and-localities.ts';
import { takeParcel } from './parcel.ts';
import { partyFrom } from './party.ts';
import { splitBySide } from './sides.ts';

const WRITER_SENDS =
  /\b(?:de la mine|from me|this number|(?:nr|numarul) (?:asta|acesta)|acest numar)\b/;

/** Reads an order out of a Romanian or English chat message. What it does not say stays empty. */
export function readOrder(text: string, localitiesNamed: LocalitiesNamed): ReadOrder {
  const message = new Message(text);
  // From the most recognisable to the least, so that "14 Oak Rd" is sought among fewer numbers.
  const mentions = [...takeContactDetails(message), ...takeUkPostcodes(message)];
  const { value, unsure: unsureCharges, ...charges } = takeCharges(message);
  const { unsure: unsureParcel, ...contents } = takeParcel(message);
  mentions.push(...takeAddresses(message));
  mentions.push(...takeNamesAndLocalities(message, mentions, localitiesNamed));

  const parcel = { ...contents, value };
  const order: ReadOrder = {
    sender: {},
    recipient: {},
    parcels: Object.values(parcel).some(Boolean) ? [parcel] : [],
    ...charges,
    unsure: [...unsureCharges, ...unsureParcel],
  };

  const split = splitBySide(message, mentions);
  for (const side of sides.options) {
    const { party, unsure } = partyFrom(split[side]);
    const implied = side === 'sender' ? writerAsSender(message) : {};
    unsure.push(...Object.keys(implied).filter((field) => !(field in party)));
    if (split.guessed) unsure.push(...['name', 'phone'].filter((field) => field in party));
    order[side] = { ...implied, ...party };
    order.unsure.push(...unsure.map((field) => `${side}.${field}`));
  }
  return { ...order, unsure: uniq(order.unsure) };
}

function writerAsSender({ author, plain }: Message): ReadParty {
  if (!author || !WRITER_SENDS.test(plain)) return {};
  const phone = toE164(author);
  return phone ? { phone } : { name: author };
}
