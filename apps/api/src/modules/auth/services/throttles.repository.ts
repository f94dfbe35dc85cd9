import type { ThrottlerStorage } from '@nestjs/throttler';
import { lte, sql } from 'drizzle-orm';
import type { Clock } from '../../../common/clock.ts';
import type { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { throttles } from '../../../schema/throttles.ts';

export class ThrottlesRepository implements ThrottlerStorage {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async increment(key: string, windowMs: number, limit: number) {
    const now = this.clock.now();
    await this.db.unscoped.delete(throttles).where(lte(throttles.expiresAt, now.toISOString()));
    const { hits, expiresAt } = found(
      await this.db.unscoped
        .insert(throttles)
        .values({ key, hits: 1, expiresAt: new Date(+now + windowMs).toISOString() })
        .onConflictDoUpdate({ target: throttles.key, set: { hits: sql`${throttles.hits} + 1` } })
        .returning(),
    );
    const secondsLeft = Math.ceil((Date.parse(expiresAt) - +now) / 1000);
    return {
      totalHits: hits,
      isBlocked: hits > limit,
      timeToExpire: secondsLeft,
      timeToBlockExpire: secondsLeft,
    };
  }
}
