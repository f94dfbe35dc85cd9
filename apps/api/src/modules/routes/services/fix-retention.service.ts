import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import { Jobs } from '../../../common/jobs.ts';
import { FixesRepository } from './fixes.repository.ts';

const KEPT_DAYS = 30;

@Injectable()
export class FixRetentionService {
  constructor(fixes: FixesRepository, db: Database, clock: Clock, jobs: Jobs) {
    jobs.defineSweep('purge-fixes', '40 1 * * *', () =>
      db.transaction(() => fixes.deleteBefore(subDays(clock.now(), KEPT_DAYS).toISOString())),
    );
  }
}
