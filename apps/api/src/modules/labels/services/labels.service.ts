import type { LabelLayout, ListFormat } from '@drumbun/shared/contracts/labels';
import { AppError } from '@drumbun/shared/errors/app-error';
import { isByVan } from '@drumbun/shared/rules/stops';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { maySee } from '../../../domain/routes/access.policy.ts';
import { orderIdsOf } from '../../../domain/routes/route-state.ts';
import { DocumentsService } from '../../documents/services/documents.service.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { RoutesService } from '../../routes/services/routes.service.ts';
import { printLabels } from '../papers/labels.ts';
import { loadingList } from '../papers/loading-list.ts';
import { manifest } from '../papers/manifest.ts';
import { routeListFile, type LadenRoute } from '../papers/route-list.ts';

@Injectable()
export class LabelsService {
  constructor(
    private readonly orders: OrdersService,
    private readonly routes: RoutesService,
    private readonly documents: DocumentsService,
  ) {}

  async ofOrder(caller: Caller, id: string, layout: LabelLayout) {
    const order = await this.orders.getFor(caller, id);
    return printLabels(await this.documents.letterheadFor(caller), [order], layout);
  }

  async ofRoute(caller: Caller, id: string, layout: LabelLayout) {
    const { letterhead, route } = await this.read(caller, id);
    const orders = route.orders.filter(({ status }) => status !== 'cancelled');
    return printLabels(letterhead, orders, layout);
  }

  async loadingList(caller: Caller, id: string, format: ListFormat) {
    const { letterhead, route } = await this.read(caller, id);
    return routeListFile(letterhead, route, loadingList(letterhead, route), format);
  }

  async manifest(caller: Caller, id: string, format: ListFormat) {
    const { letterhead, route } = await this.read(caller, id);
    return routeListFile(letterhead, route, manifest(letterhead, route, format), format);
  }

  /** The orders come as the route first meets them. A driver gets none that only a partner carries. */
  private async read(caller: Caller, id: string) {
    const stored = await this.routes.get(id);
    if (!maySee(caller, stored)) throw new AppError('NOT_FOUND');
    const stops = caller.role === 'driver' ? stored.stops.filter(isByVan) : stored.stops;
    const route: LadenRoute = { ...stored, orders: await this.orders.getMany(orderIdsOf(stops)) };
    return { route, letterhead: await this.documents.letterheadFor(caller) };
  }
}
