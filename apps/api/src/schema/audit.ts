import type { AuditEntry } from '@drumbun/shared/contracts/privacy';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { companyScope, pointsTo, recordColumns } from './company-scope.ts';
import { users } from './users.ts';

export const auditEntries = pgTable(
  'audit_entries',
  {
    ...recordColumns(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    at: moment().notNull(),
    userId: uuid().notNull(),
    action: text().$type<AuditEntry['action']>().notNull(),
    subjectId: uuid(),
    details: jsonb().$type<AuditEntry['details']>().notNull(),
  },
  (t) => [
    ...companyScope(t, t.id),
    pointsTo('user', t, t.userId, users),
    pointsTo('subject', t, t.subjectId, users),
    index().on(t.companyId, t.position),
  ],
);
