import type { Parcel } from '../contracts/order.ts';
import { piecesOf } from './parcels.ts';

/** Pieces are numbered from 1, straight through the order's parcel lines. */
export const pieceNumbersOf = (parcels: readonly Pick<Parcel, 'count'>[]) =>
  Array.from({ length: piecesOf(parcels) }, (_, index) => index + 1);

/** What a label's barcode holds. */
export const pieceCodeOf = (awb: string, piece: number) => `${awb}-${piece}`;

// A scanner set to another keyboard layout than the computer's types some other sign for the dash.
const CODE = /^([a-z]{1,5})\s*(\d{6,9})(?:[^a-z\d]{1,3}(\d{1,4}))?$/i;

/** Reads a piece's code, or a bare waybill number, as scanned or typed. */
export function readPieceCode(typed: string) {
  const [, prefix, number, piece] = CODE.exec(typed.trim()) ?? [];
  if (!prefix) return null;
  return { awb: `${prefix.toUpperCase()}${number}`, piece: piece ? Number(piece) : null };
}
