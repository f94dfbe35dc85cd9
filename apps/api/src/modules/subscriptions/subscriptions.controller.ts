import { subscriptionApi } from '@drumbun/shared/contracts/subscription';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { RequestPageService } from './services/request-page.service.ts';
import { StandingService } from './services/standing.service.ts';
import { SubscriptionsService } from './services/subscriptions.service.ts';

@Controller()
export class SubscriptionsController {
  constructor(
    private readonly subscriptions: SubscriptionsService,
    private readonly standing: StandingService,
    private readonly pages: RequestPageService,
  ) {}

  @Endpoint(subscriptionApi.standing)
  getStanding() {
    return this.standing.get();
  }

  @Endpoint(subscriptionApi.get)
  get() {
    return this.subscriptions.get();
  }

  @Endpoint(subscriptionApi.request)
  request(@Input() { body }: In<typeof subscriptionApi.request>) {
    return this.subscriptions.request(body);
  }

  @Endpoint(subscriptionApi.print)
  print(@SignedIn() caller: Caller, @Input() { params }: In<typeof subscriptionApi.print>) {
    return this.pages.print(caller, params.id);
  }
}
