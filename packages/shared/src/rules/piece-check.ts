import type { Order } from '../contracts/order.ts';
import { piecesOf } from './parcels.ts';
import { pieceNumbersOf, readPieceCode } from './piece-code.ts';

export type CheckedOrder = Pick<Order, 'id' | 'awb' | 'parcels' | 'recipient'>;

export interface Expected {
  order: CheckedOrder;
  /** Welcome here, but not missed unless some of its pieces turn up. */
  optional?: boolean;
}

/** The numbers of the pieces seen so far, by order id. */
export type Seen = Readonly<Record<string, readonly number[]>>;

export type Verdict =
  | { kind: 'accepted' | 'repeated' | 'no_such_piece'; order: CheckedOrder; piece: number }
  | { kind: 'which_piece'; order: CheckedOrder }
  | { kind: 'wrong_parcel'; awb: string }
  | { kind: 'not_a_label'; typed: string };

/** What one scan means, wherever parcels change hands. */
export function judgeScan(expected: readonly Expected[], seen: Seen, typed: string): Verdict {
  const code = readPieceCode(typed);
  if (!code) return { kind: 'not_a_label', typed };
  const order = expected.find((line) => line.order.awb === code.awb)?.order;
  if (!order) return { kind: 'wrong_parcel', awb: code.awb };

  const total = piecesOf(order.parcels);
  if (code.piece === null && total > 1) return { kind: 'which_piece', order };
  const piece = code.piece ?? 1;
  if (piece < 1 || piece > total) return { kind: 'no_such_piece', order, piece };
  return { kind: seen[order.id]?.includes(piece) ? 'repeated' : 'accepted', order, piece };
}

export function withPiece(seen: Seen, orderId: string, piece: number, isHere: boolean): Seen {
  const others = (seen[orderId] ?? []).filter((each) => each !== piece);
  return { ...seen, [orderId]: isHere ? [...others, piece] : others };
}

export type Tally = { order: CheckedOrder; found: number[]; missing: number[] }[];

/** Each order that the check answers for, with its pieces that were and were not seen. */
export const tallyOf = (expected: readonly Expected[], seen: Seen): Tally =>
  expected.flatMap(({ order, optional }) => {
    const here = new Set(seen[order.id]);
    const pieces = pieceNumbersOf(order.parcels);
    const found = pieces.filter((piece) => here.has(piece));
    if (optional && found.length === 0) return [];
    return { order, found, missing: pieces.filter((piece) => !here.has(piece)) };
  });
