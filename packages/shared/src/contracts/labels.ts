import { z } from 'zod';
import { byId } from './common.ts';
import { EVERY_ROLE, type Contracts } from './endpoint.ts';

export const LABELS_PER_SHEET = 4;
export const PAPER_MM = {
  a4: { width: 210, height: 297 },
  '100x150': { width: 100, height: 150 },
} as const;

const labelLayout = z.object({
  paper: z.enum(['a4', '100x150']).default('a4'),
  /** How many stickers are already gone from the first A4 sheet. */
  used: z.coerce
    .number<number>()
    .int()
    .min(0)
    .max(LABELS_PER_SHEET - 1)
    .default(0),
});
const listFormat = z.enum(['pdf', 'xlsx']);

export type LabelLayout = z.infer<typeof labelLayout>;
export type ListFormat = z.infer<typeof listFormat>;

const document = { method: 'GET', access: EVERY_ROLE, params: byId, response: 'raw' } as const;
const list = { ...document, query: z.object({ format: listFormat }) };

export const labelsApi = {
  ofOrder: {
    ...document,
    summary: 'A label for each piece of an order, ready to print',
    path: '/orders/:id/labels',
    query: labelLayout,
  },
  ofRoute: {
    ...document,
    summary: 'A label for each piece on a route, ready to print',
    path: '/routes/:id/labels',
    query: labelLayout,
  },
  loadingList: {
    ...list,
    summary: 'What goes on the van, last delivery first, as a workbook or a page ready to print',
    path: '/routes/:id/loading-list',
  },
  manifest: {
    ...list,
    summary: 'What the van takes across a border, as a workbook or a page ready to print',
    path: '/routes/:id/manifest',
  },
} as const satisfies Contracts;
