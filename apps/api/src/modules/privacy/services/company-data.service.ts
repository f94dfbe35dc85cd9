import { DELETION_GRACE_DAYS } from '@drumbun/shared/contracts/privacy';
import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import { companyFolder, FileStore } from '../../../common/file-store.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { Jobs } from '../../../common/jobs.ts';
import { AccountMailsService } from '../../account-mails/services/account-mails.service.ts';
import { AuditRepository } from '../../audit/services/audit.repository.ts';
import { SessionsService } from '../../auth/services/sessions.service.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { PasswordsService } from '../../users/services/passwords.service.ts';
import { ArchiveService } from './archive.service.ts';
import { CompanyTablesRepository } from './company-tables.repository.ts';

@Injectable()
export class CompanyDataService {
  constructor(
    private readonly tables: CompanyTablesRepository,
    private readonly archive: ArchiveService,
    private readonly company: CompanyService,
    private readonly passwords: PasswordsService,
    private readonly mails: AccountMailsService,
    private readonly audit: AuditRepository,
    private readonly files: FileStore,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
    jobs: Jobs,
  ) {
    jobs.defineSweep('erase-deleted-companies', '17 * * * *', () =>
      db.transaction(() => this.eraseIfDue()),
    );
  }

  async export(caller: Caller) {
    await this.audit.record(caller, 'company_exported');
    return this.db.snapshot(async () => {
      const logo = { name: 'logo', rows: [{ dataUrl: await this.company.logoDataUrl() }] };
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

  private async eraseIfDue() {
    const requestedAt = await this.company.deletionRequestedAt();
    if (!requestedAt || addDays(requestedAt, DELETION_GRACE_DAYS) > this.clock.now()) return;
    await this.tables.eraseCompany();
    // Before the commit: rows left by a crash are found again, and files would not be.
    await this.files.remove(companyFolder(this.db.companyId));
  }
}
