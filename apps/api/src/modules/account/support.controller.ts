import { supportApi } from '@drumbun/shared/contracts/account';
import { Controller, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import { SupportService } from './services/support.service.ts';

@Controller()
export class SupportController {
  constructor(private readonly support: SupportService) {}

  @Endpoint(supportApi.get)
  get() {
    return this.support.get();
  }

  @Endpoint(supportApi.requestOnboarding)
  @UseGuards(ThrottlerGuard)
  @OwnTransactions()
  requestOnboarding(
    @SignedIn() caller: Caller,
    @Input() { body }: In<typeof supportApi.requestOnboarding>,
  ) {
    return this.support.requestOnboarding(caller, body);
  }
}
