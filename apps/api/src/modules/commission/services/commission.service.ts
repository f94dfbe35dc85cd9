import type { CommissionRate, RateChange } from '@drumbun/shared/contracts/commission';
import { dayIn } from '@drumbun/shared/rules/calendar';
import { pctOn } from '@drumbun/shared/rules/commission';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { AuditRepository } from '../../audit/services/audit.repository.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { CommissionRepository } from './commission.repository.ts';

@Injectable()
export class CommissionService {
  constructor(
    private readonly repository: CommissionRepository,
    private readonly company: CompanyService,
    private readonly audit: AuditRepository,
    private readonly clock: Clock,
  ) {}

  /** Newest first. */
  rates(): Promise<CommissionRate[]> {
    return this.repository.list();
  }

  /** Replaces a change made earlier for the same driver and day. */
  async setRate(caller: Caller, { since, ...rate }: RateChange): Promise<CommissionRate> {
    const { timeZone } = await this.company.get();
    await this.audit.record(caller, 'rate_changed', { subjectId: rate.driverId, pct: rate.pct });
    return this.repository.upsert({ ...rate, since: since ?? dayIn(timeZone, this.clock.now()) });
  }

  async removeRate(caller: Caller, id: string) {
    const { driverId, since } = await this.repository.remove(id);
    const pct = pctOn(await this.rates(), driverId, since);
    await this.audit.record(caller, 'rate_changed', { subjectId: driverId, pct });
  }
}
