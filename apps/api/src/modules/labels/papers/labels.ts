import { setImmediate as letOthersRun } from 'node:timers/promises';
import { LABELS_PER_SHEET, PAPER_MM, type LabelLayout } from '@drumbun/shared/contracts/labels';
import type { Order } from '@drumbun/shared/contracts/order';
import { AppError } from '@drumbun/shared/errors/app-error';
import { addressOf, endsOf, localityOf } from '@drumbun/shared/rules/address';
import { piecesOf, weightOf } from '@drumbun/shared/rules/parcels';
import { formatPhone } from '@drumbun/shared/rules/phone';
import { pieceCodeOf, pieceNumbersOf } from '@drumbun/shared/rules/piece-code';
import { chunk, compact, sumBy, uniq } from 'es-toolkit';
import { render } from '../../../common/templates.ts';
import { htmlFile } from '../../documents/print.ts';
import type { Letterhead } from '../../documents/services/documents.service.ts';
import { barcodeOf } from './barcode.ts';
import { WORDS } from './words.ts';

/** Above the most pieces that one order can have. */
const MAX_LABELS = 5000;

export async function printLabels(letterhead: Letterhead, orders: Order[], layout: LabelLayout) {
  const count = sumBy(orders, ({ parcels }) => piecesOf(parcels));
  if (count === 0) throw new AppError('NO_LABELS');
  if (count > MAX_LABELS) throw new AppError('TOO_MANY_LABELS', { count, max: MAX_LABELS });

  const onSheets = layout.paper === 'a4';
  const labels = Array<object | null>(onSheets ? layout.used : 0).fill(null);
  for (const order of orders) {
    const face = faceOf(letterhead, order);
    for (const piece of pieceNumbersOf(order.parcels)) {
      const code = pieceCodeOf(order.awb, piece);
      labels.push({ ...face, piece, code, bars: barcodeOf(code) });
      await letOthersRun();
    }
  }
  return htmlFile(
    render('print/labels', {
      ...letterhead,
      words: WORDS[letterhead.language],
      paper: PAPER_MM[layout.paper],
      across: onSheets ? 2 : 1,
      pages: chunk(labels, onSheets ? LABELS_PER_SHEET : 1),
    }),
  );
}

/** What all the labels of an order have in common. */
function faceOf({ company, format }: Letterhead, order: Order) {
  const { returning, parcels, codAmount } = order;
  const { from, to } = endsOf(order);
  const collects = codAmount > 0 && !returning;
  const town = localityOf(to);
  // Britain sorts by postcode; elsewhere people go by the name of the place.
  const [headline, ...rest] = compact(
    to.country === 'GB' ? [to.postcode, town] : [town, to.county, to.postcode],
  );
  return {
    carrier: { name: company.name, phone: company.phone ? formatPhone(company.phone) : '' },
    returning,
    from: compact([from.name, localityOf(from), from.country]).join(', '),
    to: {
      ...to,
      phone: formatPhone(to.phone),
      address: addressOf(to),
      headline,
      area: rest.join(' '),
    },
    total: piecesOf(parcels),
    weight: format.kg(weightOf(parcels)),
    cod: collects ? format.money(codAmount, order.currency) : null,
    contents: uniq(compact(parcels.map(({ description }) => description))).join(', '),
  };
}
