import type { AuditEntry } from '@drumbun/shared/contracts/privacy';
import { Injectable } from '@nestjs/common';
import { desc, eq, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { auditEntries } from '../../../schema/audit.ts';
import { users } from '../../../schema/users.ts';

const PAGE_SIZE = 50;
const subjects = alias(users, 'subjects');

@Injectable()
export class AuditRepository {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async record(
    { userId }: Caller,
    action: AuditEntry['action'],
    { subjectId, ...details }: AuditEntry['details'] & { subjectId?: string | null } = {},
  ) {
    await this.db.transaction(async () => {
      await this.db.tx
        .insert(auditEntries)
        .values({ at: this.clock.nowIso(), userId, action, subjectId, details });
    });
  }

  async page(cursor?: string) {
    const { id, position, at, action, details } = auditEntries;
    const rows = await this.db.tx
      .select({
        id,
        position,
        at,
        action,
        details,
        userName: users.name,
        subjectName: subjects.name,
      })
      .from(auditEntries)
      .innerJoin(users, eq(users.id, auditEntries.userId))
      .leftJoin(subjects, eq(subjects.id, auditEntries.subjectId))
      .where(cursor ? lt(position, Number(cursor)) : undefined)
      .orderBy(desc(position))
      .limit(PAGE_SIZE);
    return {
      items: rows.map(({ position, ...entry }) => entry),
      nextCursor: rows[PAGE_SIZE - 1]?.position.toString() ?? null,
    };
  }
}
