import type { Language } from '@drumbun/shared/contracts/common';
import type { Company } from '@drumbun/shared/contracts/company';
import { DELETION_GRACE_DAYS } from '@drumbun/shared/contracts/privacy';
import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { Clock } from '../../../common/clock.ts';
import { Config } from '../../../common/config.ts';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { waybillPrefixFor } from '../../../domain/accounts/waybill-prefix.ts';
import { CompanyRepository, type CompanyRow } from './company.repository.ts';
import { LogosService } from './logos.service.ts';

@Injectable()
export class CompanyService {
  constructor(
    private readonly repository: CompanyRepository,
    private readonly directory: DirectoryRepository,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly logos: LogosService,
  ) {}

  /** The company in scope. */
  async get(): Promise<Company> {
    const { logoId, confirmedAt, deletionRequestedAt, ...company } =
      await this.repository.withCommissionAt(this.clock.nowIso());
    return {
      logoUrl: logoId && `${this.config.env.PUBLIC_URL}/logos/${company.id}/${logoId}`,
      confirmed: confirmedAt !== null,
      ...company,
      commissionPct: company.commissionPct ?? 0,
    };
  }

  /** The logo for a page that is printed, which cannot wait for a download. */
  async logoDataUrl(): Promise<string | null> {
    const { id, logoId } = await this.repository.get();
    return (
      logoId && `data:image/png;base64,${(await this.logos.read(id, logoId)).toString('base64')}`
    );
  }

  async deletionRequestedAt(): Promise<string | null> {
    return (await this.repository.get()).deletionRequestedAt;
  }

  /** Locks the company, so that erasing it and restoring it cannot both begin. */
  async isPastRestoring(): Promise<boolean> {
    const { deletionRequestedAt: asked } = await this.repository.lock();
    return !!asked && addDays(asked, DELETION_GRACE_DAYS) <= this.clock.now();
  }

  update(changes: Partial<CompanyRow>) {
    return this.repository.update(changes);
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
