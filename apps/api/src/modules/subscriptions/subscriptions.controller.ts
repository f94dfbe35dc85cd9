import { subscriptionApi } from '@drumbun/shared/contracts/subscription';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { StandingService } from './services/standing.service.ts';
import { SubscriptionsService } from './services/subscriptions.service.ts';

@Controller()
export class SubscriptionsController {
  constructor(
    private readonly subscriptions: SubscriptionsService,
    private readonly standing: StandingService,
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
}
