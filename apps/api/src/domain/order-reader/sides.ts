import { side as sides, type Side } from '@drumbun/shared/contracts/common';
import { intersection, sortBy } from 'es-toolkit';
import { cueFor, type Cue } from './cues.ts';
import { MENTIONS_READ, type Mention } from './mention.ts';
import { TAKEN, type Message } from './message.ts';

interface Reading extends Record<Side, Mention[]> {
  cost: number;
  last?: Side;
}

const READINGS_KEPT = 48;

/** How unlikely one party is to have two different ones of these. */
const COST_OF_SECOND: Record<Mention['kind'], number> = {
  name: 6,
  phone: 4.5,
  email: 4,
  address: 5,
  postcode: 6,
  locality: 2,
  county: 4,
  country: 4,
  pin: 4,
};
const COST_OF_TWO_COUNTRIES = 6;
const COST_OF_RECIPIENT_FIRST = 0.5;

/** Shares the mentions between sender and recipient in the way that goes least against the text. */
export function splitBySide(message: Message, mentions: Mention[]) {
  const inOrder = sortBy(mentions, ['start']).slice(0, MENTIONS_READ);
  const nothingRead: Reading = { sender: [], recipient: [], cost: 0 };
  let readings = [nothingRead];
  let guessed = true;

  inOrder.forEach((mention, index) => {
    const previous = inOrder[index - 1];
    const between = message.rest.slice(previous?.end, mention.start).slice(-120);
    const cue = cueFor(
      mention,
      previous,
      between,
      message.rest.slice(mention.end, inOrder[index + 1]?.start),
    );
    if (cue) guessed = false;
    const turnCost = costOfTurn(between, mention);

    const extended = readings.flatMap((reading) =>
      sides.options.map((side): Reading => ({
        ...reading,
        [side]: [...reading[side], mention],
        last: side,
        cost:
          reading.cost +
          costOfSide(side, reading.last, cue, turnCost) +
          costOfJoining(reading[side], mention),
      })),
    );
    readings = sortBy(extended, ['cost']).slice(0, READINGS_KEPT);
  });

  return { ...withListedPhonesShared(message, readings[0] ?? nothingRead), guessed };
}

/** Two numbers given together, apart from both names, follow the order of the names. */
function withListedPhonesShared(message: Message, { sender, recipient }: Reading) {
  const isPhone = ({ kind }: Mention) => kind === 'phone';
  const [first, second, third] = [...sender, ...recipient].filter(isPhone);
  const [senderName, recipientName] = [sender, recipient].map((party) =>
    party.find(({ kind }) => kind === 'name'),
  );
  const withOneParty = sender.some(isPhone) !== recipient.some(isPhone);
  if (!first || !second || third || !senderName || !recipientName || !withOneParty)
    return { sender, recipient };
  if (/\b(?:sau|ori|or)\b/.test(message.plain.slice(first.end, second.start)))
    return { sender, recipient };

  const senderFirst = senderName.start < recipientName.start;
  const given = (party: Mention[], phone: Mention) => [
    ...party.filter((each) => !isPhone(each)),
    { ...phone, unsure: true },
  ];
  return {
    sender: given(sender, senderFirst ? first : second),
    recipient: given(recipient, senderFirst ? second : first),
  };
}

function costOfSide(side: Side, last: Side | undefined, cue: Cue | undefined, turnCost: number) {
  if (cue?.side === side) return 0;
  const againstCue = cue?.weight ?? 0;
  if (!last) return againstCue + (side === 'recipient' ? COST_OF_RECIPIENT_FIRST : 0);
  return againstCue + (side === last ? 0 : turnCost);
}

/** Unannounced, the other party most likely starts with a name, after a break in the text. */
function costOfTurn(between: string, { kind }: Mention) {
  const unnamed = kind === 'name' ? 0 : 1.5;
  if (/\n\s*\n/.test(between)) return 0.5 + unnamed;
  return (/[\n.;!?]/.test(between) || between.includes(TAKEN) ? 2 : 3.5) + unnamed;
}

function costOfJoining(party: Mention[], { kind, value, countries, unsure }: Mention) {
  const rivals = party.filter((other) => other.kind === kind && other.value !== value);
  const doubtful = unsure || rivals.every((other) => other.unsure);
  const elsewhere = party.some(
    (other) =>
      countries && other.countries && intersection(countries, other.countries).length === 0,
  );
  const repeatCost = rivals.length === 0 ? 0 : COST_OF_SECOND[kind] / (doubtful ? 2 : 1);
  return repeatCost + (elsewhere ? COST_OF_TWO_COUNTRIES : 0);
}
