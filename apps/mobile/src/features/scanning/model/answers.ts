import { piecesOf } from '@drumbun/shared/rules/parcels';
import type { CheckedOrder, Verdict } from '@drumbun/shared/rules/piece-check';
import { pieceCodeOf } from '@drumbun/shared/rules/piece-code';
import type { ScanSignal } from '../../../services/scanner';
import { townOf } from '../../orders/model/places';
import type { useScanText } from '../text';

export interface Answer {
  signal: ScanSignal;
  title: string;
  detail: string;
}

export const addresseeOf = ({ recipient }: CheckedOrder) =>
  `${recipient.name}, ${townOf(recipient)}`;

/** `onRoute` lets a refusal say whose parcel it is. */
export function answerTo(
  t: ReturnType<typeof useScanText>,
  verdict: Verdict,
  onRoute: readonly CheckedOrder[] = [],
): Answer {
  const wrong = (detail: string): Answer => ({ signal: 'wrong', title: t('wrong'), detail });
  switch (verdict.kind) {
    case 'accepted':
    case 'repeated': {
      const { kind, order, piece } = verdict;
      return {
        signal: kind === 'accepted' ? 'good' : 'again',
        title: t(kind, { piece, total: piecesOf(order.parcels) }),
        detail: `${order.awb} · ${addresseeOf(order)}`,
      };
    }
    case 'which_piece': {
      const detail = t('whichPieceHint', { example: pieceCodeOf(verdict.order.awb, 1) });
      return { signal: 'again', title: t('whichPiece'), detail };
    }
    case 'no_such_piece':
      return wrong(t('noSuchPiece', { awb: verdict.order.awb, piece: verdict.piece }));
    case 'wrong_parcel': {
      const { awb } = verdict;
      const owner = onRoute.find((order) => order.awb === awb);
      return wrong(
        owner ? t('notHere', { awb, who: addresseeOf(owner) }) : t('notOnRoute', { awb }),
      );
    }
    case 'not_a_label':
      return { signal: 'wrong', title: t('notALabel'), detail: verdict.typed };
  }
}
