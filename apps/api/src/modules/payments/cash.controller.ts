import { cashApi } from '@drumbun/shared/contracts/cash';
import { expensesApi } from '@drumbun/shared/contracts/expenses';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { ExpensesService } from './services/expenses.service.ts';
import { HandoversService } from './services/handovers.service.ts';

@Controller()
export class CashController {
  constructor(
    private readonly handovers: HandoversService,
    private readonly expenses: ExpensesService,
  ) {}

  @Endpoint(cashApi.bags)
  bags(@SignedIn() caller: Caller) {
    return this.handovers.bags(caller);
  }

  @Endpoint(cashApi.ofRoute)
  ofRoute(@SignedIn() caller: Caller, @Input() { params }: In<typeof cashApi.ofRoute>) {
    return this.handovers.ofRoute(caller, params.id);
  }

  @Endpoint(cashApi.handOver)
  handOver(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof cashApi.handOver>) {
    return this.handovers.record(caller, params.id, body.counted);
  }

  @Endpoint(expensesApi.record)
  recordExpense(@SignedIn() caller: Caller, @Input() { body }: In<typeof expensesApi.record>) {
    return this.expenses.record(caller, body);
  }

  @Endpoint(expensesApi.remove)
  removeExpense(@SignedIn() caller: Caller, @Input() { params }: In<typeof expensesApi.remove>) {
    return this.expenses.remove(caller, params.id);
  }
}
