import { companyApi } from '@drumbun/shared/contracts/company';
import { Controller, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { FirstStepsRepository } from './services/first-steps.repository.ts';
import { SettingsService } from './services/settings.service.ts';

@Controller()
export class SettingsController {
  constructor(
    private readonly settings: SettingsService,
    private readonly steps: FirstStepsRepository,
  ) {}

  @Endpoint(companyApi.update)
  update(@SignedIn() caller: Caller, @Input() { body }: In<typeof companyApi.update>) {
    return this.settings.update(caller, body);
  }

  @Endpoint(companyApi.setLogo)
  setLogo(@SignedIn() caller: Caller, @Input() { file }: In<typeof companyApi.setLogo>) {
    return this.settings.setLogo(caller, file.buffer);
  }

  @Endpoint(companyApi.removeLogo)
  removeLogo(@SignedIn() caller: Caller) {
    return this.settings.setLogo(caller, null);
  }

  @Endpoint(companyApi.firstSteps)
  firstSteps() {
    return this.steps.get();
  }

  @Endpoint(companyApi.resendConfirmation)
  @UseGuards(ThrottlerGuard)
  resendConfirmation(@SignedIn() caller: Caller) {
    return this.settings.resendConfirmation(caller);
  }
}
