import type { Side } from '../contracts/common.ts';
import type { Order } from '../contracts/order.ts';
import type { NewPayment, Payment } from '../contracts/payments.ts';
import { fromMinor, toMinor } from './money.ts';

type Charges = Pick<Order, 'price' | 'payer' | 'codAmount' | 'currency' | 'paymentMethod'>;
type Earlier = readonly Pick<Payment, 'credit'>[];
type Offer = Pick<NewPayment, 'amount' | 'currency' | 'method' | 'covers' | 'owedSeen'>;

/** In minor units. */
interface Split {
  carriage: number;
  cod: number;
}

/** What to ask of one side. A cancelled order costs nothing, and a return has no cash on delivery. */
export function owedBy(
  order: Charges & Pick<Order, 'status' | 'returning'>,
  payments: Earlier,
  side: Side,
): number {
  if (order.status === 'cancelled') return 0;
  const { carriage, cod } = unpaidBy(order, payments, side);
  return fromMinor(order.returning ? carriage : carriage + cod);
}

/** Whoever alone owes something; if both or neither do, whoever the parcel is nearer to. */
export function likelyPayer(
  order: Charges & Pick<Order, 'status' | 'holder'>,
  payments: Earlier,
): Side {
  const [sender, recipient] = (['sender', 'recipient'] as const).map((side) => {
    const { carriage, cod } = unpaidBy(order, payments, side);
    return carriage + cod > 0;
  });
  const atSender = order.holder.kind === 'sender' || order.status === 'picked_up';
  return (sender === recipient ? atSender : sender) ? 'sender' : 'recipient';
}

export function needsConfirmation(order: Charges, payments: Earlier, side: Side, offer: Offer) {
  if (offer.method === 'free') return false;
  if (offer.currency !== order.currency) return true;
  const { carriage, cod } = unpaidBy(order, payments, side);
  return (
    toMinor(offer.amount) > (offer.owedSeen == null ? carriage + cod : toMinor(offer.owedSeen))
  );
}

/** How a payment enters the ledger: the money's split, and what it takes off the order's debt. */
export function entryFor(
  order: Charges,
  payments: Earlier,
  side: Side,
  { amount, currency, method, covers }: Offer,
): Pick<Payment, 'amount' | 'carriage' | 'cod' | 'credit'> {
  const unpaid = unpaidBy(order, payments, side);
  const owed = unpaid.carriage + unpaid.cod;
  const upToOwed = (value: number) => allot(Math.min(toMinor(value), owed), unpaid);

  if (method === 'free') {
    const credit = { currency: order.currency, ...decimal(upToOwed(covers ?? amount)) };
    return { amount: 0, carriage: 0, cod: 0, credit };
  }
  if (currency === order.currency) {
    const money = decimal(allot(toMinor(amount), unpaid));
    return { amount, ...money, credit: { currency, ...money } };
  }
  const covered = covers == null ? null : upToOwed(covers);
  const money = decimal(inProportion(toMinor(amount), covered ?? unpaid));
  const credit = covered
    ? { currency: order.currency, ...decimal(covered) }
    : { currency, ...money };
  return { amount, ...money, credit };
}

/** Blind to status: a driver who was offline may deliver, and be paid for, a cancelled order. */
function unpaidBy(order: Charges, payments: Earlier, side: Side): Split {
  const left = (charged: number, part: keyof Split) =>
    payments
      .filter(({ credit }) => credit.currency === order.currency)
      .reduce((rest, { credit }) => rest - toMinor(credit[part]), toMinor(charged));
  const paysCarriage = side === order.payer && order.paymentMethod !== 'free';
  return {
    carriage: paysCarriage ? Math.max(0, left(order.price, 'carriage')) : 0,
    cod: side === 'recipient' ? Math.max(0, left(order.codAmount, 'cod')) : 0,
  };
}

/** Carriage comes first and takes any excess, so a sender is never due more than they asked for. */
function allot(minor: number, unpaid: Split): Split {
  const cod = Math.min(unpaid.cod, Math.max(0, minor - unpaid.carriage));
  return { carriage: minor - cod, cod };
}

function inProportion(minor: number, shares: Split): Split {
  const cod = shares.cod && Math.round(minor * (shares.cod / (shares.carriage + shares.cod)));
  return { carriage: minor - cod, cod };
}

const decimal = ({ carriage, cod }: Split) => ({
  carriage: fromMinor(carriage),
  cod: fromMinor(cod),
});
