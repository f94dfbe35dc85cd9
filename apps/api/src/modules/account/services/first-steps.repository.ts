import type { FirstSteps } from '@drumbun/shared/contracts/company';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';

@Injectable()
export class FirstStepsRepository {
  constructor(private readonly db: Database) {}

  async get(): Promise<FirstSteps> {
    const { rows } = await this.db.tx.execute<FirstSteps>(sql`
      select logo_id is not null as logo,
        exists (select from depots) as depot,
        exists (select from users where role = 'driver') as driver,
        exists (select from orders) as "order",
        exists (select from routes where driver_id is not null) as route
      from companies`);
    return found(rows);
  }
}
