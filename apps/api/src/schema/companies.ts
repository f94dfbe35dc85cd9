import type { Language } from '@drumbun/shared/contracts/common';
import type { Company } from '@drumbun/shared/contracts/company';
import { sql } from 'drizzle-orm';
import { integer, jsonb, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { currentCompanyId, moment } from './columns.ts';

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().default(currentCompanyId),
    name: text().notNull(),
    logoId: uuid(),
    brandColor: text().notNull().default('#0F766E'),
    timeZone: text().notNull().default('Europe/Bucharest'),
    language: text().$type<Language>().notNull(),
    waybillPrefix: text().notNull(),
    serviceMinutes: integer().notNull().default(5),
    doorHours: jsonb().$type<Company['doorHours']>().default({ from: '07:00', to: '22:00' }),
    phone: text(),
    replyEmail: text(),
    confirmedAt: moment(),
    deletionRequestedAt: moment(),
    createdAt: moment().notNull(),
  },
  () => [pgPolicy('own_company', { using: sql`id = ${currentCompanyId}` })],
);
