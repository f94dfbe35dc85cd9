import type { Language, Role } from '@drumbun/shared/contracts/common';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';

export const users = pgTable(
  'users',
  {
    ...recordColumns(),
    role: text().$type<Role>().notNull(),
    name: text().notNull(),
    email: text().notNull(),
    phone: text(),
    language: text().$type<Language>().notNull(),
    /** Null until an invitation is accepted. */
    passwordHash: text(),
    pushToken: text(),
    active: boolean().notNull().default(true),
  },
  (t) => companyScope(t, t.id),
);

export const sessions = pgTable(
  'sessions',
  {
    ...recordColumns(),
    userId: uuid().notNull(),
    /** How often its refresh token has rotated. */
    generation: integer().notNull().default(0),
    refreshedAt: moment().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('user', t, t.userId, users),
    index().on(t.companyId, t.userId),
  ],
);
