import { Injectable } from '@nestjs/common';
import { Database } from '../../../common/database/database.ts';
import { companyFolder, FileStore } from '../../../common/file-store.ts';
import { Jobs } from '../../../common/jobs.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { CompanyErasureRepository } from './company-erasure.repository.ts';

/** In short transactions: the sweeps that serve every company would wait on one long one. */
@Injectable()
export class CompanyErasureService {
  constructor(
    private readonly repository: CompanyErasureRepository,
    private readonly company: CompanyService,
    private readonly files: FileStore,
    private readonly db: Database,
    jobs: Jobs,
  ) {
    jobs.defineSweep('erase-deleted-companies', '17 * * * *', () => this.eraseIfDue());
  }

  private async eraseIfDue() {
    const { db, repository } = this;
    if (!(await db.transaction(() => this.company.isPastRestoring()))) return;
    for (const table of await db.transaction(() => repository.tablesInErasingOrder()))
      while (await db.transaction(() => repository.eraseBatchOf(table)));
    // Before the last row: rows left by a crash are found again, and files would not be.
    await this.files.remove(companyFolder(db.companyId));
    await db.transaction(() => repository.eraseCompany());
  }
}
