export const PAGE_SIZE = 50;

/** Cuts a page from rows that were asked for with one to spare. */
export function pageOf<Row>(rows: Row[], idOf: (row: Row) => string) {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > PAGE_SIZE ? idOf(last) : null };
}
