import {
  companySettings,
  type Company,
  type CompanySettings,
} from '@drumbun/shared/contracts/company';
import { Injectable } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import type { Caller } from '../../../common/http/caller.ts';
import { AccountMailsService } from '../../account-mails/services/account-mails.service.ts';
import { AuditRepository } from '../../audit/services/audit.repository.ts';
import { CommissionService } from '../../commission/services/commission.service.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { LogosService } from '../../company/services/logos.service.ts';

@Injectable()
export class SettingsService {
  constructor(
    private readonly company: CompanyService,
    private readonly logos: LogosService,
    private readonly commission: CommissionService,
    private readonly mails: AccountMailsService,
    private readonly audit: AuditRepository,
  ) {}

  async update(caller: Caller, settings: CompanySettings): Promise<Company> {
    const before = await this.company.get();
    const fields = companySettings
      .keyof()
      .options.filter(
        (field) => settings[field] !== undefined && !isEqual(settings[field], before[field]),
      );
    if (fields.length === 0) return before;

    const { commissionPct, ...columns } = settings;
    await this.company.update({ ...columns, id: before.id });
    if (commissionPct !== undefined && fields.includes('commissionPct'))
      await this.commission.setRate(caller, { driverId: null, pct: commissionPct });
    await this.audit.record(caller, 'settings_changed', { fields });
    return this.company.get();
  }

  async setLogo(caller: Caller, upload: Buffer | null): Promise<Company> {
    await this.audit.record(caller, 'settings_changed', { fields: ['logo'] });
    await this.logos.replace(upload);
    return this.company.get();
  }

  resendConfirmation(caller: Caller) {
    return this.mails.send('confirmation', caller.userId);
  }
}
