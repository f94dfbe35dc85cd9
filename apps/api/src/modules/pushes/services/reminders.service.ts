import { reminderEvening, reminderFor } from '@drumbun/shared/rules/reminder';
import { Injectable } from '@nestjs/common';
import { compact } from 'es-toolkit';
import { Changes } from '../../../common/changes.ts';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import { Jobs } from '../../../common/jobs.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { PushesRepository } from './pushes.repository.ts';

/** Each sweep sends what the latest 20:00 still lacks, so neither a missed nor a double one shows. */
@Injectable()
export class RemindersService {
  constructor(
    private readonly repository: PushesRepository,
    private readonly company: CompanyService,
    private readonly changes: Changes,
    private readonly clock: Clock,
    db: Database,
    jobs: Jobs,
  ) {
    jobs.defineSweep('remind-of-open-routes', '* * * * *', () =>
      db.transaction(() => this.remind()),
    );
  }

  private async remind() {
    const company = await this.company.get();
    const evening = reminderEvening(company.timeZone, this.clock.now());
    const open = await this.repository.routesOpenSince(evening.at);
    const tagOf = (route: (typeof open)[number]) =>
      reminderFor(route, evening, company.language).tag;
    const sent = await this.repository.knownTags(open.map(tagOf));

    for (const route of open.filter((route) => !sent.includes(tagOf(route)))) {
      const people = await this.repository.activeUsers({
        office: true,
        userIds: compact([route.driverId]),
      });
      await this.repository.insertOnce(
        people.map(({ id, language }) => ({
          ...reminderFor(route, evening, language),
          userId: id,
          createdAt: this.clock.nowIso(),
        })),
      );
      await this.changes.announce(['pushes']);
    }
  }
}
