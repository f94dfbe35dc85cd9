import type { Order } from '@drumbun/shared/contracts/order';
import type { Stop } from '@drumbun/shared/contracts/stops';
import { endsOf } from '@drumbun/shared/rules/address';
import { inLoadingOrder } from '@drumbun/shared/rules/cargo';
import { piecesOf, weightOf } from '@drumbun/shared/rules/parcels';
import { compact } from 'es-toolkit';
import type { Letterhead } from '../../documents/services/documents.service.ts';
import { column, table } from '../../documents/table.ts';
import { totalsOf, type LadenRoute, type RouteList } from './route-list.ts';
import { WORDS } from './words.ts';

export function loadingList(letterhead: Letterhead, route: LadenRoute): RouteList {
  const words = WORDS[letterhead.language];
  const rows = inLoadingOrder(route).map((row, index) => ({ ...row, position: index + 1 }));

  function placeOf(order: Order, { side, depotName }: Stop) {
    if (!side) return depotName ?? words.depot;
    const { locality, town, address, postcode } = order[side];
    return compact([locality ?? town ?? address, postcode]).join(', ');
  }

  const list = table(words.loadingList, rows, [
    column('number', words.position, ({ position }) => position),
    column('text', words.waybill, ({ order }) => order.awb, 14),
    column('text', words.recipient, ({ order }) => endsOf(order).to.name),
    column('text', words.comesOff, ({ order, drop }) =>
      drop ? placeOf(order, drop) : words.staysOn,
    ),
    column('text', words.comesOn, ({ order, collection }) =>
      collection ? placeOf(order, collection) : order.holder.id === route.id ? words.onBoard : null,
    ),
    column('number', words.pieces, ({ order }) => piecesOf(order.parcels)),
    column('number', words.kg, ({ order }) => weightOf(order.parcels)),
    column('text', words.loaded, () => '☐', 8),
  ]);
  return {
    fileName: 'loading-list',
    title: words.loadingList,
    sections: [{ table: list, totals: totalsOf(letterhead, rows) }],
    notes: [rows.length > 0 ? words.loadingNote : words.nothingToLoad],
  };
}
