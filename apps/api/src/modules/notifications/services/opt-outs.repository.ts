import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { eq, lt, lte } from 'drizzle-orm';
import { Config } from '../../../common/config.ts';
import { Database } from '../../../common/database/database.ts';
import { optOuts } from '../../../schema/opt-outs.ts';

@Injectable()
export class OptOutsRepository {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
  ) {}

  async hasStopped(phone: string): Promise<boolean> {
    const [row] = await this.db.tx
      .select()
      .from(optOuts)
      .where(eq(optOuts.phoneHash, this.hashOf(phone)));
    return row?.stopped ?? false;
  }

  /** False if a later wish is already stored. Of two in the same second, STOP wins. */
  async record(phone: string, stopped: boolean, at: string): Promise<boolean> {
    const { rowCount } = await this.db.unscoped
      .insert(optOuts)
      .values({ phoneHash: this.hashOf(phone), stopped, at })
      .onConflictDoUpdate({
        target: optOuts.phoneHash,
        set: { stopped, at },
        setWhere: stopped ? lte(optOuts.at, at) : lt(optOuts.at, at),
      });
    return rowCount === 1;
  }

  // Keyed, because there are few enough phone numbers to try them all against a plain hash.
  private hashOf(phone: string) {
    return createHmac('sha256', this.config.env.AUTH_SECRET)
      .update(`opt-out ${phone}`)
      .digest('base64url');
  }
}
