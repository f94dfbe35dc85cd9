import type { Language } from '@drumbun/shared/contracts/common';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { render } from '../../../common/templates.ts';
import { missingView, trackingView } from '../../../domain/tracking/tracking-view.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { TrackingRepository } from './tracking.repository.ts';

@Injectable()
export class TrackingService {
  constructor(
    private readonly repository: TrackingRepository,
    private readonly company: CompanyService,
    private readonly directory: DirectoryRepository,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async page(token: string, language: Language) {
    const companyId = await this.directory.companyOf('tracking', token);
    const [parcel, company] = companyId
      ? await this.db.readAtOnce(companyId, () =>
          Promise.all([this.repository.find(token), this.company.get()]),
        )
      : [];
    const view = parcel && company && trackingView(parcel, company, language, this.clock.now());
    return {
      status: view ? 200 : 404,
      html: render('tracking/page', view ?? missingView(language)),
    };
  }
}
