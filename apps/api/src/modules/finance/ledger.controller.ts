import { ledgerApi } from '@drumbun/shared/contracts/ledger';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { DebtsService } from './services/debts.service.ts';
import { LedgerService } from './services/ledger.service.ts';

@Controller()
export class LedgerController {
  constructor(
    private readonly ledger: LedgerService,
    private readonly debts: DebtsService,
  ) {}

  @Endpoint(ledgerApi.payments)
  payments(@SignedIn() caller: Caller, @Input() { query }: In<typeof ledgerApi.payments>) {
    return this.ledger.list(caller, query);
  }

  @Endpoint(ledgerApi.expenses)
  expenses(@Input() { query }: In<typeof ledgerApi.expenses>) {
    return this.ledger.expenses(query);
  }

  @Endpoint(ledgerApi.debts)
  unpaid(@Input() { query }: In<typeof ledgerApi.debts>) {
    return this.debts.unpaid(query);
  }

  @Endpoint(ledgerApi.payouts)
  payouts(@Input() { query }: In<typeof ledgerApi.payouts>) {
    return this.debts.payouts(query.cursor);
  }
}
