import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { AccountMailsService } from '../../account-mails/services/account-mails.service.ts';
import { AuditRepository } from '../../audit/services/audit.repository.ts';
import { SessionsService } from '../../auth/services/sessions.service.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { PasswordsService } from '../../users/services/passwords.service.ts';
import { ArchiveService } from './archive.service.ts';
import { CompanyTablesRepository, tableOf } from './company-tables.repository.ts';

@Injectable()
export class CompanyDataService {
  constructor(
    private readonly tables: CompanyTablesRepository,
    private readonly archive: ArchiveService,
    private readonly company: CompanyService,
    private readonly passwords: PasswordsService,
    private readonly mails: AccountMailsService,
    private readonly audit: AuditRepository,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
  ) {}

  async export(caller: Caller) {
    await this.audit.record(caller, 'company_exported');
    return this.db.snapshot(async () => {
      const logo = tableOf('logo', [{ dataUrl: await this.company.logoDataUrl() }]);
      return this.archive.download(
        [...(await this.tables.ofCompany()), logo],
        await this.tables.photoIds(),
      );
    });
  }

  async requestDeletion(caller: Caller, password: string) {
    await this.passwords.assertKnows(caller.userId, password);
    await this.company.update({ deletionRequestedAt: this.clock.nowIso() });
    await this.sessions.closeAll();
    await this.audit.record(caller, 'deletion_requested');
    await this.mails.send('deletion', caller.userId);
  }
}
