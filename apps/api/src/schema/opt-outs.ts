import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';

/** Each number's latest STOP or START. It belongs to no company, so it holds only a keyed hash. */
export const optOuts = pgTable('opt_outs', {
  phoneHash: text().primaryKey(),
  stopped: boolean().notNull(),
  at: moment().notNull(),
});
