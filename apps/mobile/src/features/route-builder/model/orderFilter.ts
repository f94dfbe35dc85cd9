import type { Order, Party } from '@drumbun/shared/contracts/order';
import { endsOf } from '@drumbun/shared/rules/address';
import { fold, matcherFor } from '@drumbun/shared/rules/text';

/** What orders can be narrowed by, each as the value that an order has for it. */
export const FACETS = {
  holder: ({ holder }: Order) => (holder.kind === 'depot' && holder.id) || holder.kind,
  from: (order: Order) => endsOf(order).from.country,
  to: (order: Order) => endsOf(order).to.country,
};
export type Facet = keyof typeof FACETS;
export type OrderFilter = Partial<Record<Facet, string>>;
export const FACET_NAMES = Object.keys(FACETS) as Facet[];

const textOf = ({ name, phone, address, locality, town, county, postcode }: Party) =>
  [name, phone, address, locality, town, county, postcode].join(' ');

/** Folds each order's words once, and answers which orders match a search and a filter. */
export function finderFor(orders: readonly Order[]) {
  const texts = orders.map((order) =>
    fold([order.awb, textOf(order.sender), textOf(order.recipient)].join(' ')),
  );
  return (search: string, filter: OrderFilter) => {
    const matches = matcherFor(search);
    return orders.filter(
      (order, index) =>
        FACET_NAMES.every((facet) => !filter[facet] || filter[facet] === FACETS[facet](order)) &&
        matches(texts[index] ?? ''),
    );
  };
}
