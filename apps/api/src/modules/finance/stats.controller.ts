import { statsApi } from '@drumbun/shared/contracts/stats';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import { ReportsService } from './services/reports.service.ts';
import { StatsService } from './services/stats.service.ts';

@Controller()
export class StatsController {
  constructor(
    private readonly stats: StatsService,
    private readonly reports: ReportsService,
  ) {}

  @Endpoint(statsApi.takings)
  takings(@Input() { query }: In<typeof statsApi.takings>) {
    return this.stats.takings(query);
  }

  @Endpoint(statsApi.get)
  @OwnTransactions()
  get(@Input() { query }: In<typeof statsApi.get>) {
    return this.stats.get(query);
  }

  @Endpoint(statsApi.mine)
  mine(@SignedIn() caller: Caller, @Input() { query }: In<typeof statsApi.mine>) {
    return this.stats.earningsOf(caller, query);
  }

  @Endpoint(statsApi.export)
  @OwnTransactions()
  export(@SignedIn() caller: Caller, @Input() { query }: In<typeof statsApi.export>) {
    return this.reports.export(caller, query);
  }

  @Endpoint(statsApi.receipt)
  receipt(@SignedIn() caller: Caller, @Input() { params }: In<typeof statsApi.receipt>) {
    return this.reports.receipt(caller, params.id);
  }
}
