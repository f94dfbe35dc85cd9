import type { Language } from '@drumbun/shared/contracts/common';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { render } from '../../../common/templates.ts';
import { missingView, trackingView } from '../../../domain/tracking/tracking-view.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { TrackingRepository } from './tracking.repository.ts';

@Injectable()
export class TrackingService {
  constructor(
    private readonly repository: TrackingRepository,
    private readonly orders: OrdersService,
    private readonly company: CompanyService,
    private readonly directory: DirectoryRepository,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async page(token: string, language: Language) {
    const companyId = await this.directory.companyOf('tracking', token);
    const parcel = companyId && (await this.db.transactionFor(companyId, () => this.find(token)));
    const view = parcel ? trackingView(parcel, language, this.clock.now()) : missingView(language);
    return { status: parcel ? 200 : 404, html: render('tracking/page', view) };
  }

  private async find(token: string) {
    const orderId = await this.repository.orderIdOf(token);
    if (!orderId) return null;
    return {
      order: await this.orders.get(orderId),
      events: await this.orders.eventsOf([orderId]),
      visit: await this.repository.nextVisit(orderId),
      company: await this.company.get(),
    };
  }
}
