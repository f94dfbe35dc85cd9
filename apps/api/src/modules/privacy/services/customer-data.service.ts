import { AppError } from '@drumbun/shared/errors/app-error';
import { canCancel } from '@drumbun/shared/rules/order-state';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { FileStore } from '../../../common/file-store.ts';
import type { Caller } from '../../../common/http/caller.ts';
import {
  forCustomer,
  partiesWith,
  withoutCustomer,
} from '../../../domain/privacy/erasure.policy.ts';
import { AuditRepository } from '../../audit/services/audit.repository.ts';
import { ContactsService } from '../../orders/services/contacts.service.ts';
import { OrderEditsService } from '../../orders/services/order-edits.service.ts';
import { OrderListService } from '../../orders/services/order-list.service.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { photoKey } from '../../photos/services/photos.service.ts';
import { PlacesService } from '../../places/services/places.service.ts';
import { ArchiveService } from './archive.service.ts';
import { CompanyTablesRepository, tableOf } from './company-tables.repository.ts';
import { CustomerTracesRepository } from './customer-traces.repository.ts';

@Injectable()
export class CustomerDataService {
  constructor(
    private readonly traces: CustomerTracesRepository,
    private readonly tables: CompanyTablesRepository,
    private readonly archive: ArchiveService,
    private readonly orders: OrdersService,
    private readonly orderList: OrderListService,
    private readonly edits: OrderEditsService,
    private readonly contacts: ContactsService,
    private readonly places: PlacesService,
    private readonly directory: DirectoryRepository,
    private readonly audit: AuditRepository,
    private readonly files: FileStore,
  ) {}

  async export(caller: Caller, phone: string) {
    const ids = await this.orderIdsOf(phone);
    await this.audit.record(caller, 'customer_exported');
    const tables = [
      tableOf('contact', [{ phone, ...(await this.contacts.preferencesOf([phone])).get(phone) }]),
      tableOf(
        'orders',
        (await this.orders.getMany(ids)).map((order) => forCustomer(phone, order)),
      ),
      ...(await this.tables.ofOrders(ids)),
    ];
    return this.archive.download(tables, await this.tables.photoIds(ids));
  }

  async erase(caller: Caller, phone: string) {
    const ids = await this.orderIdsOf(phone);
    const orders = await this.orders.lockMany(ids);
    const open = orders.filter(canCancel);
    if (open.length > 0)
      throw new AppError('CUSTOMER_HAS_OPEN_ORDERS', {
        awbs: open
          .slice(0, 5)
          .map(({ awb }) => awb)
          .join(', '),
      });

    const parties = orders.flatMap((order) => partiesWith(phone, order));
    const photoIds = await this.tables.photoIds(ids);
    for (const order of orders) {
      await this.edits.overwrite(withoutCustomer(phone, order));
      await this.directory.release('tracking', order.trackingToken);
    }
    await this.places.forget(parties);
    await this.traces.erase(
      phone,
      ids,
      uniq(parties.flatMap(({ name, address }) => [name, address])),
    );
    await this.audit.record(caller, 'customer_erased');
    for (const id of photoIds) await this.files.remove(photoKey(caller.companyId, id));
    return { orders: ids.length };
  }

  private async orderIdsOf(phone: string) {
    // The search also finds longer numbers that start with this one.
    const ids = (await this.orderList.newestMatching([[phone]], Number.MAX_SAFE_INTEGER))
      .filter((order) => partiesWith(phone, order).length > 0)
      .map(({ id }) => id)
      .reverse();
    if (ids.length === 0) throw new AppError('UNKNOWN_CUSTOMER');
    return ids;
  }
}
