import { side as sides } from '@drumbun/shared/contracts/common';
import type { ReadOrder, ReadParty } from '@drumbun/shared/contracts/order-entry';
import { dayIn } from '@drumbun/shared/rules/calendar';
import { toE164 } from '@drumbun/shared/rules/phone';
import { memoize, uniq } from 'es-toolkit';
import { namesOfAll, type Gazetteer } from '../places/gazetteer.ts';
import { nameKey } from '../places/names.ts';
import { takeAddresses, takeUkPostcodes } from './addresses.ts';
import { takeCharges } from './charges.ts';
import { takeLinksAndEmails, takePhones } from './contact-details.ts';
import { Message } from './message.ts';
import { takeNamesAndLocalities } from './names-and-localities.ts';
import { takeParcel } from './parcel.ts';
import { partyFrom } from './party.ts';
import { takeRequestedDays, windowOf } from './requested-days.ts';
import { splitBySide } from './sides.ts';

const WRITER_SENDS =
  /\b(?:de la mine|from me|this number|(?:nr|numarul) (?:asta|acesta)|acest numar)\b/;

const WINDOW_OF = { sender: 'requestedPickup', recipient: 'requestedDelivery' } as const;

interface Surroundings {
  gazetteers: Gazetteer[];
  /** The company's. */
  timeZone: string;
  now: Date;
}

/** Reads an order out of a Romanian or English chat message. What it does not say stays empty. */
export function readOrder(text: string, { gazetteers, timeZone, now }: Surroundings): ReadOrder {
  const message = new Message(text);
  const names = namesOfAll(gazetteers);
  const localitiesNamed = memoize((name: string) => names.townsNamed(nameKey(name)));
  // From the most recognisable to the least, so that "14 Oak Rd" is sought among fewer numbers.
  const mentions = takeLinksAndEmails(message);
  const requested = takeRequestedDays(message, dayIn(timeZone, now));
  mentions.push(...takePhones(message), ...takeUkPostcodes(message));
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

    if (!requested[side]) continue;
    const largestTown = gazetteers.find(({ country }) => country === party.country)?.towns[0];
    order[WINDOW_OF[side]] = windowOf(requested[side], largestTown?.timeZone ?? timeZone);
    // The hour is not read, and a message may be pasted days after it was written.
    order.unsure.push(`${WINDOW_OF[side]}.to`);
  }
  return { ...order, unsure: uniq(order.unsure) };
}

function writerAsSender({ author, plain }: Message): ReadParty {
  if (!author || !WRITER_SENDS.test(plain)) return {};
  const phone = toE164(author);
  return phone ? { phone } : { name: author };
}
