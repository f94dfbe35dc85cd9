import type { Language } from '@drumbun/shared/contracts/common';
import type { Company } from '@drumbun/shared/contracts/company';
import { dayIn } from '@drumbun/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { Config } from '../../../common/config.ts';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { waybillPrefixFor } from '../../../domain/accounts/waybill-prefix.ts';
import { CompanyRepository } from './company.repository.ts';

@Injectable()
export class CompanyService {
  constructor(
    private readonly repository: CompanyRepository,
    private readonly directory: DirectoryRepository,
    private readonly clock: Clock,
    private readonly config: Config,
  ) {}

  /** The company in scope. */
  async get(): Promise<Company> {
    const { logoId, confirmedAt, deletionRequestedAt, ...company } = await this.repository.get();
    return {
      ...company,
      logoUrl: logoId && `${this.config.env.PUBLIC_URL}/logos/${company.id}/${logoId}`,
      confirmed: confirmedAt !== null,
      commissionPct: await this.repository.commissionPctOn(
        dayIn(company.timeZone, this.clock.now()),
      ),
    };
  }

  async create(id: string, name: string, language: Language) {
    await this.repository.insert({
      id,
      name,
      language,
      waybillPrefix: waybillPrefixFor(name),
      createdAt: this.clock.nowIso(),
    });
    await this.directory.claim('company', [id]);
  }
}
