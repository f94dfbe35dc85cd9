import type { CommissionRate, RateChange } from '@drumbun/shared/contracts/commission';
import { dayIn } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { CommissionRepository } from './commission.repository.ts';

@Injectable()
export class CommissionService {
  constructor(
    private readonly repository: CommissionRepository,
    private readonly company: CompanyService,
    private readonly clock: Clock,
  ) {}

  /** Newest first. */
  rates(): Promise<CommissionRate[]> {
    return this.repository.list();
  }

  /** Replaces a change made earlier for the same driver and day. */
  async setRate({ since, ...rate }: RateChange): Promise<CommissionRate> {
    const { timeZone } = await this.company.get();
    return this.repository.upsert({ ...rate, since: since ?? dayIn(timeZone, this.clock.now()) });
  }

  removeRate(id: string) {
    return this.repository.remove(id);
  }
}
