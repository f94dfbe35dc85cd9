import { orderEntryApi } from '@drumbun/shared/contracts/order-entry';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { OrderEntryService } from './services/order-entry.service.ts';

@Controller()
export class OrderEntryController {
  constructor(private readonly entry: OrderEntryService) {}

  @Endpoint(orderEntryApi.parse)
  parse(@Input() { body }: In<typeof orderEntryApi.parse>) {
    return this.entry.read(body.text);
  }

  @Endpoint(orderEntryApi.customers)
  customers(@Input() { query }: In<typeof orderEntryApi.customers>) {
    return this.entry.customersLike(query.q);
  }

  @Endpoint(orderEntryApi.duplicates)
  duplicates(@Input() { query }: In<typeof orderEntryApi.duplicates>) {
    return this.entry.uncollectedBetween(query.sender, query.recipient);
  }
}
